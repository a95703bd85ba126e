const channel = new BroadcastChannel('portal');

/** Tabs share the cookie and the outbox. */
export const otherTabs = {
  /** Locks exist only on https and localhost, so a demo on a local network goes without. */
  async withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    return navigator.locks ? navigator.locks.request(`portal.${name}`, work) : work();
  },
  /** Says that something they share has changed. */
  tell(): void {
    channel.postMessage(null);
  },
  listen(listener: () => void): () => void {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
