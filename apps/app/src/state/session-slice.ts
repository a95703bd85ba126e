import type { Role } from '@portal/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** All that the device remembers of who is signed in. It holds no name or address. */
export interface Identity {
  userId: string;
  role: Role;
}

export interface SessionState {
  identity: Identity | null;
  /** The entity that a client last chose. */
  entityId: string | null;
  isReachable: boolean;
  /** True after signing out on purpose, when there is no screen to come back to. */
  hasChosenToLeave: boolean;
}

export const SIGNED_OUT: SessionState = {
  identity: null,
  entityId: null,
  isReachable: true,
  hasChosenToLeave: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    identityChanged: (state, { payload }: PayloadAction<Identity | null>) => ({
      ...SIGNED_OUT,
      identity: payload,
      hasChosenToLeave: state.hasChosenToLeave && !payload,
    }),
    choseToLeave: (state) => {
      state.hasChosenToLeave = true;
    },
    failedToLeave: (state) => {
      state.hasChosenToLeave = false;
    },
    entityChosen: (state, { payload }: PayloadAction<string>) => {
      state.entityId = payload;
    },
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isReachable = payload;
    },
  },
});

export const { identityChanged, choseToLeave, failedToLeave, entityChosen, reachabilityChanged } =
  sessionSlice.actions;
