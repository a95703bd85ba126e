/** What the phone's lock will do. `level` is a SecurityLevel: 0 for no screen lock, 3 for a face or fingerprint. */
export const screenLock = { level: 3, authenticate: jest.fn() };

/** The native module under expo-local-authentication, whose own JavaScript still runs. */
export const localAuthenticationModule = {
  getEnrolledLevelAsync: async () => screenLock.level,
  authenticateAsync: (options) => screenLock.authenticate(options),
};
