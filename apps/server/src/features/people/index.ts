export { createUser, type NewUser } from './save-user';
