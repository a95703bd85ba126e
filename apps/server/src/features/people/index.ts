export { sendQueuedInvitations } from './bulk-invitations';
export { getPerson } from './find-people';
export { anonymisePerson, markDeactivated, markDeleted, markReactivated } from './leaving';
export {
  addUninvited,
  createUser,
  removeUninvited,
  saveDetails,
  updateUser,
} from './save-user';
