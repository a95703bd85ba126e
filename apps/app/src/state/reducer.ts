import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { outboxSlice } from './outbox/slice';
import { savedSlice } from './saved-slice';
import { sessionSlice } from './session-slice';
import { toastSlice } from './toast-slice';

export const reducer = combineSlices(api, sessionSlice, savedSlice, outboxSlice, toastSlice);

export type AppState = ReturnType<typeof reducer>;
