type Screens = typeof import('./screens');

let screens: Screens | undefined;

export function loadedScreens(): Screens | undefined {
  return screens;
}

export async function loadScreens(): Promise<boolean> {
  screens ??= await import('./screens').catch(() => screens);
  return screens !== undefined;
}
