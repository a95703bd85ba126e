export { createUser } from './save-user';
