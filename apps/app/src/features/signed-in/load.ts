import * as screens from './screens';

export type Screens = typeof screens;

/** Undefined until they have arrived. A phone has them from the start. */
export function loadedScreens(): Screens | undefined {
  return screens;
}

/** Resolves to whether they are here. */
export async function loadScreens(): Promise<boolean> {
  return true;
}
