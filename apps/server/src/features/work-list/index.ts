export { followApprovals } from './approvals';
export { setStage } from './set-stage';
