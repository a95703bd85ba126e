export const auditLogRoutes = {};
