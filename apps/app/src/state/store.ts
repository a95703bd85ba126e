import { ROLES } from '@portal/domain';
import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { deviceStorage } from '@/platform/device-storage';
import { api } from './api';
import { createSession, type Session } from './session';
import { type Identity, identityChanged, SIGNED_OUT, sessionSlice } from './session-slice';
import { toastSlice } from './toast-slice';

const reducer = combineSlices(api, sessionSlice, toastSlice);

type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Session, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useSession(): Session {
  return useAppDispatch()((_dispatch, _getState, session) => session);
}

export function useIsAdmin(): boolean {
  return useAppSelector((state) => state.session.identity?.role === 'admin');
}

function identityText(identity: Identity | null): string | null {
  return identity && `${identity.role} ${identity.userId}`;
}

function rememberedIdentity(): Identity | null {
  const [roleText, userId] = deviceStorage.get('identity')?.split(' ') ?? [];
  const role = ROLES.find((known) => known === roleText);
  return role && userId ? { role, userId } : null;
}

/** Starts from what the device remembers, so the app opens signed in without waiting for the server. */
export function createStore(): EnhancedStore<AppState> {
  const session = createSession({
    current: (): Identity | null => store.getState().session.identity,
    change(identity: Identity | null): void {
      if (identityText(identity) === identityText(store.getState().session.identity)) return;
      deviceStorage.set('identity', identityText(identity));
      deviceStorage.set('entity', null);
      store.dispatch(identityChanged(identity));
      store.dispatch(api.util.resetApiState());
    },
  });

  const store = configureStore({
    reducer,
    preloadedState: {
      session: { ...SIGNED_OUT, identity: rememberedIdentity(), entityId: deviceStorage.get('entity') },
    },
    devTools: false,
    middleware: (defaults) => defaults({ thunk: { extraArgument: session } }).concat(api.middleware),
  });
  return store;
}
