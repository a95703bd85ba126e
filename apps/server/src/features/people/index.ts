export { getPerson } from './find-people';
export { anonymisePerson, markDeactivated, markDeleted, markReactivated } from './leaving';
export { createUser, saveDetails, updateUser } from './save-user';
