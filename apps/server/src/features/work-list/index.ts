export { followApprovals } from './approvals';
export { applyToEach, refusalOf } from './change-work';
export { setStage } from './set-stage';
