export { auditInstallation, backupStatus } from './runs';
