export { auditInstallation, type BackupStatus, backupStatus } from './runs';
