/** A browser keeps the token in an HttpOnly cookie, which the app never sees. */
export const refreshToken = {
  /** Safari clears a site's storage after a week away, and keeps its cookies. */
  provesSessionAlone: true,

  async read(): Promise<string | undefined> {
    return undefined;
  },

  async save(_token: string | undefined): Promise<void> {},

  /** Tabs share the cookie, so they take turns. Locks exist only on https and localhost. */
  async withLock<Result>(work: () => Promise<Result>): Promise<Result> {
    return navigator.locks ? navigator.locks.request('portal.refresh', work) : work();
  },
};
