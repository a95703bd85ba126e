/** A phone runs one copy of the app, so there is nobody to wait for or to tell. */
export const otherTabs = {
  withLock: <Result>(_name: string, work: () => Promise<Result>): Promise<Result> => work(),
  tell(): void {},
  listen(_listener: () => void): () => void {
    return () => {};
  },
};
