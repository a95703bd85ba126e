export { createUser, saveDetails } from './save-user';
