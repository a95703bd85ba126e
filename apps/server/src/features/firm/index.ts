export { changeFirmRow, readFirmDetails, saveFirmDetails } from './details';
export { readLogo, saveLogo } from './logo';
