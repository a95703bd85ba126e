import { deviceStorage } from './device-storage';

const builtIn: string | undefined = process.env.EXPO_PUBLIC_PORTAL_URL;

/** Where the firm's server is: built into the firm's own app, or typed once into a shared one. */
export const portalAddress = {
  isFixed: Boolean(builtIn),
  get(): string | null {
    return builtIn || deviceStorage.get('portal-address');
  },
  set(url: string | null): void {
    deviceStorage.set('portal-address', url);
  },
};
