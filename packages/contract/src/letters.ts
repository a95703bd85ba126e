export const letterRoutes = {};
