export const firmRoutes = {};
