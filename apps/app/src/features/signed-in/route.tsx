import type { ComponentType } from 'react';
import { loadedScreens, type Screens } from './load';

/** A route under the client's or the staff's side, which shows none until the screens have arrived. */
export function signedInRoute(name: keyof Screens): ComponentType {
  return function SignedInRoute() {
    const Screen: ComponentType | undefined = loadedScreens()?.[name];
    return Screen && <Screen />;
  };
}
