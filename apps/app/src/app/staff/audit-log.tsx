export { AuditLogScreen as default } from '@/features/audit-log/audit-log-screen';
