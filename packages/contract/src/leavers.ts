export const leaverRoutes = {};
