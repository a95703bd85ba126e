export { eraseLetters } from './erase-letters';
export { letterStepFor } from './list-letters';
export { findLetter, requireLetter } from './rows';
export { firmCertificate } from './sealing/firm-certificate';
export { keepLetter } from './send-letter';
export { signLetter } from './sign-letter';
export { markSignedElsewhere } from './signed-elsewhere';
