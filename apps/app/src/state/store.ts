import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { deviceStorage } from '@/platform/device-storage';
import { api } from './api';
import { type DeviceData, openDeviceData } from './device-data';
import type { Outbox } from './outbox/outbox';
import { type AppState, reducer } from './reducer';
import { identityText, rememberedIdentity } from './remembered-identity';
import { createSession, type Session } from './session';
import { type Identity, identityChanged, SIGNED_OUT } from './session-slice';

export type AppDispatch = ThunkDispatch<AppState, Session, UnknownAction>;

export interface AppStore extends Store<AppState> {
  session: Session;
  /** The outbox of whoever is, or last was, signed in. */
  outbox(): Outbox;
  /** Stops all background work, as when the app ends. What is on the device stays. */
  stop(): void;
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useSession(): Session {
  return (useStore() as AppStore).session;
}

export function useOutbox(): Outbox {
  return (useStore() as AppStore).outbox();
}

/** For screens that only someone signed in can reach. They may render once more as the person leaves. */
export function useIdentity(): Identity {
  return useAppSelector((state) => state.session.identity) ?? { userId: '', role: 'client' };
}

export function useIsAdmin(): boolean {
  return useIdentity().role === 'admin';
}

/** Starts from what the device remembers, so the app opens signed in without waiting for the server. */
export function createStore(): AppStore {
  let device: DeviceData | undefined;

  const session = createSession({
    current: (): Identity | null => store.getState().session.identity,
    change(identity: Identity | null): void {
      const before = store.getState().session;
      if (identityText(identity) === identityText(before.identity)) return;
      deviceStorage.set('identity', identityText(identity));
      deviceStorage.set('entity', null);
      deviceStorage.set('app-lock', null);
      if (before.identity) device?.clear(before.hasChosenToLeave);
      if (identity) device = openDeviceData(identity.userId, store, session);
      store.dispatch(identityChanged(identity));
      store.dispatch(api.util.resetApiState());
    },
  });

  const identity = rememberedIdentity();
  const store = configureStore({
    reducer,
    preloadedState: { session: { ...SIGNED_OUT, identity, entityId: deviceStorage.get('entity') } },
    devTools: false,
    middleware: (defaults) => defaults({ thunk: { extraArgument: session } }).concat(api.middleware),
  });
  if (identity) device = openDeviceData(identity.userId, store, session);

  function outbox(): Outbox {
    if (!device) throw new Error('Nobody has signed in, so there is no outbox.');
    return device.outbox;
  }
  return Object.assign(store, { session, outbox, stop: () => device?.stop() });
}
