import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';

let isOpen = false;

/** The system's in-app browser, since wallets do not work in a web view. */
export const checkoutBrowser = {
  /** Where checkout leads afterwards. The `app` also stays running underneath it. */
  returnTo: 'app' as 'app' | 'web',

  /** How it closed is ignored: iOS says "cancel" even after a payment, and Android answers at once. */
  async open(url: string): Promise<void> {
    isOpen = true;
    try {
      // On Android the default is a task of its own, which outlasts a visit to a banking app.
      await openBrowserAsync(url, { dismissButtonStyle: 'close' });
    } finally {
      isOpen = false;
    }
  },

  /** Only iOS can. */
  close(): void {
    if (isOpen) void dismissBrowser();
  },
};
