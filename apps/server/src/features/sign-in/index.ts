export { findUserByEmail, setPassword, USER_COLUMNS } from './credentials';
export { cancelLinks, issueLink, requireLink, useUpLink } from './one-time-links';
export { hashChosenPassword, hashPassword } from './passwords';
