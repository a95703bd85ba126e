export { approveRound, recordCheckedElsewhere, rejectRound } from './decide-round';
export { changeRiskRecord } from './risk-record';
export { submitRound } from './submit-round';
