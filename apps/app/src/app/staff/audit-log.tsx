import { adminRoute } from '@/features/signed-in/route';

export default adminRoute('AuditLogScreen', 'Audit log');
