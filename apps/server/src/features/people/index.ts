export { anonymisePerson, markDeactivated, markDeleted, markReactivated } from './leaving';
export { createUser, saveDetails } from './save-user';
