export const idCheckRoutes = {};
