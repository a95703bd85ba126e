/** Small values that are neither secret nor personal, shared by every tab. */
export const deviceStorage = {
  get(name: string): string | null {
    return localStorage.getItem(`portal.${name}`);
  },
  set(name: string, value: string | null): void {
    if (value === null) localStorage.removeItem(`portal.${name}`);
    else localStorage.setItem(`portal.${name}`, value);
  },
};
