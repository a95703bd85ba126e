export { inFours, randomCode } from './codes';
export { findUserByEmail, removeCredentials, setPassword, USER_COLUMNS } from './credentials';
export { endSessions } from './end-sessions';
export { cancelLinks, issueLink, requireLink, secretHash, useUpLink } from './one-time-links';
export { hashChosenPassword, hashPassword } from './passwords';
export { type Proofs, requireSignedInUser } from './proofs';
export {
  findSecondFactor,
  isTwoFactorRequired,
  removeSecondFactor,
  replaceRecoveryCodes,
  saveSecondFactor,
  setTwoFactorRequired,
  stepOfCode,
} from './second-factors';
export { tellOfChange } from './security-letters';
export { envelopeFor, requireMailer, sendInvitation, sendProofCode } from './send-links';
export type { SessionReplies } from './session-replies';
export { type Arrival, type Session, startSession } from './sessions';
export { shutOutDevices } from './shut-out-devices';
