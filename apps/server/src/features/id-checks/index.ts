export { approveRound, recordCheckedElsewhere, rejectRound } from './decide-round';
export { eraseIdChecks } from './erase-checks';
export { changeRiskRecord } from './risk-record';
export { submitRound } from './submit-round';
