import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { identityChanged } from './session-slice';

export interface Toast {
  message: string;
  isFailure: boolean;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastChanged: (_state, { payload }: PayloadAction<Toast | null>) => payload,
  },
  extraReducers: (builder) => builder.addCase(identityChanged, () => null),
});

export const { toastChanged } = toastSlice.actions;
