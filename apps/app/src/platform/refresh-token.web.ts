/** A browser keeps the token in an HttpOnly cookie, which the app never sees. */
export const refreshToken = {
  /** Safari clears a site's storage after a week away, and keeps its cookies. */
  provesSessionAlone: true,

  async read(): Promise<string | undefined> {
    return undefined;
  },

  async save(_token: string | undefined): Promise<void> {},
};
