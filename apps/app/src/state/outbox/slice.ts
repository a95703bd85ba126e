import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { identityChanged } from '../session-slice';
import type { Entry } from './entry';

export interface Progress {
  id: string;
  percent: number;
}

const EMPTY = { entries: [] as Entry[], progress: null as Progress | null, isServerFull: false };

/** What the screens see of the outbox. The device's store holds the real one. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY,
  reducers: {
    entriesChanged: (state, { payload }: PayloadAction<Entry[]>) => {
      state.entries = payload;
      if (payload.length === 0) state.isServerFull = false;
    },
    progressChanged: (state, { payload }: PayloadAction<Progress | null>) => {
      state.progress = payload;
    },
    serverFullnessChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerFull = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(identityChanged, () => EMPTY),
});

export const { entriesChanged, progressChanged, serverFullnessChanged } = outboxSlice.actions;
