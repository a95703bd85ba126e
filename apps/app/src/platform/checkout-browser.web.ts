/** Checkout takes over the tab. A new window, opened after waiting for the server, would be blocked. */
export const checkoutBrowser = {
  returnTo: 'web' as 'app' | 'web',

  async open(url: string): Promise<void> {
    location.assign(url);
  },

  close(): void {},
};
