import { requestPath, routeFacts } from '@portal/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { identityChanged } from './session-slice';
import type { Call } from './transport';

const MOST_REPLIES = 150;

export interface SavedReply {
  /** The entity that it is about, if any. */
  entityId?: string;
  data: unknown;
}

/** By path, least recently fetched first. */
export type SavedReplies = Record<string, SavedReply>;

/** Where a read's reply is saved. Searches and later pages are not. */
export function savedPath({ name, input }: Call): string | null {
  const { search, cursor } = { ...input.query } as { search?: string; cursor?: string };
  return search || cursor ? null : requestPath(routeFacts[name], input);
}

function keeping(replies: SavedReplies, isKept: (reply: SavedReply, path: string) => boolean): SavedReplies {
  return Object.fromEntries(
    Object.entries(replies)
      .filter(([path, reply]) => isKept(reply, path))
      .slice(-MOST_REPLIES),
  );
}

/** The last reply to each read, shown until a fresh one comes and for as long as none can. */
export const savedSlice = createSlice({
  name: 'saved',
  initialState: { isLoaded: false, replies: {} as SavedReplies },
  reducers: {
    savedRepliesLoaded: (state, { payload }: PayloadAction<SavedReplies>) => ({
      isLoaded: true,
      replies: { ...payload, ...original(state.replies) },
    }),
    /** A null reply forgets the path. */
    replyChanged: (state, { payload }: PayloadAction<{ path: string; reply: SavedReply | null }>) => {
      const others = keeping(original(state.replies) ?? {}, (_reply, path) => path !== payload.path);
      state.replies = payload.reply ? { ...others, [payload.path]: payload.reply } : others;
    },
    /** Forgets all about any other entity, as when a client has been unlinked from one. */
    entitiesConfirmed: (state, { payload: ids }: PayloadAction<string[]>) => {
      state.replies = keeping(
        original(state.replies) ?? {},
        ({ entityId }) => !entityId || ids.includes(entityId),
      );
    },
  },
  extraReducers: (builder) => builder.addCase(identityChanged, () => ({ isLoaded: false, replies: {} })),
});

export const { savedRepliesLoaded, replyChanged, entitiesConfirmed } = savedSlice.actions;
