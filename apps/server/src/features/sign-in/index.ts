export { findUserByEmail, setPassword, USER_COLUMNS } from './credentials';
export { cancelLinks, issueLink, requireLink, useUpLink } from './one-time-links';
export { hashChosenPassword, hashPassword } from './passwords';
export { sendInvitation } from './send-links';
export type { SessionReplies } from './session-replies';
export { type Session, startSession } from './sessions';
