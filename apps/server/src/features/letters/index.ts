export { letterStepFor } from './list-letters';
export { firmCertificate } from './sealing/firm-certificate';
