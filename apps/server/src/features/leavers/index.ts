export { deactivateStaff } from './deactivate-staff';
export { endEngagement } from './engagement';
