export { eraseRegisterChecks } from './checks';
export { recordAnswer } from './daily-check';
export { saveKey as saveRegisterKey } from './key';
