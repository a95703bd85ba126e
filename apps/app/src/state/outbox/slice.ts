import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { identityChanged } from '../session-slice';
import type { Entry } from './entry';

export interface Progress {
  id: string;
  percent: number;
}

const EMPTY = { entries: [] as Entry[], progress: null as Progress | null };

/** What the screens see of the outbox. The device's store holds the real one. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY,
  reducers: {
    entriesChanged: (state, { payload }: PayloadAction<Entry[]>) => {
      state.entries = payload;
    },
    progressChanged: (state, { payload }: PayloadAction<Progress | null>) => {
      state.progress = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(identityChanged, () => EMPTY),
});

export const { entriesChanged, progressChanged } = outboxSlice.actions;
