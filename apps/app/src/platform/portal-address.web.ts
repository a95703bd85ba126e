/** The web app talks to the server that served it. */
export const portalAddress = {
  isFixed: true,
  get(): string | null {
    return location.origin;
  },
  set(_url: string | null): void {},
};
