import { chasingRoutes } from './chasing';
import { requestItemRoutes } from './items';
import { recordsRequestRoutes } from './requests';
import { requestTemplateRoutes } from './templates';

export * from './chasing';
export * from './items';
export * from './requests';
export * from './shapes';
export * from './templates';

export const requestRoutes = {
  ...requestTemplateRoutes,
  ...recordsRequestRoutes,
  ...requestItemRoutes,
  ...chasingRoutes,
};
