import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

AppState.addEventListener = new Proxy(AppState.addEventListener, {
  apply(addEventListener, _this, [type, listener]) {
    const subscription = addEventListener(type, listener);
    listeners.add(listener);
    return {
      remove() {
        listeners.delete(listener);
        subscription.remove();
      },
    };
  },
});

/** Moves the app to the `background`, or back to `active`. */
export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}
