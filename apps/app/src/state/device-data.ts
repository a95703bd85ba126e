import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { removeLeftoverFiles } from '@/platform/save-file';
import { scanNote } from '@/platform/scan-note';
import { vault } from '@/platform/vault';
import { api, tagsChanged } from './api';
import { deviceCache } from './device-cache';
import { isUpload, laneOf } from './outbox/entry';
import { entryStore } from './outbox/entry-store';
import { type Outbox, openOutbox } from './outbox/outbox';
import { entriesChanged, progressChanged, serverFullnessChanged } from './outbox/slice';
import type { AppState } from './reducer';
import { savedRepliesLoaded } from './saved-slice';
import type { Session } from './session';
import { reachabilityChanged } from './session-slice';
import { userVault } from './user-vault';

export interface DeviceData {
  outbox: Outbox;
  stop(): void;
  /**
   * Stops, and removes the saved replies. Unsent work goes too when the person chose to leave. When their session was
   * ended for them it stays, encrypted, until they sign in again or someone else does.
   */
  clear(hasChosenToLeave: boolean): Promise<void>;
}

/** Opens what the device keeps for one signed-in person: their saved replies and their outbox. */
export function openDeviceData(userId: string, store: Store<AppState>, session: Session): DeviceData {
  const dispatch: ThunkDispatch<AppState, Session, UnknownAction> = store.dispatch;
  const theirs = userVault(userId);
  const cache = deviceCache(theirs);
  let isClosed = false;
  let hasAskedToKeep = false;

  function askOnceToKeep(): void {
    if (!hasAskedToKeep) vault.askToKeep();
    hasAskedToKeep = true;
  }

  const outbox = openOutbox(session, entryStore(theirs), {
    onEntries: (entries) => dispatch(entriesChanged(entries)),
    onProgress: (progress) => dispatch(progressChanged(progress)),
    async onOutcome(entry, { error }) {
      dispatch(reachabilityChanged(error?.code !== 'unreachable'));
      dispatch(serverFullnessChanged(error?.code === 'disk_full'));
      if (error?.code === 'unreachable' || error?.code === 'disk_full') askOnceToKeep();
      if (error && error.code !== 'stale') return;
      dispatch(api.util.invalidateTags(tagsChanged(isUpload(entry) ? 'uploadContent' : entry.name)));
      // An upload or a message keeps its row until the list has the record to put in its place.
      if (laneOf(entry) !== 'changes') await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    },
    isUnseen(recordId) {
      const state = store.getState();
      return !state.session.isReachable && !JSON.stringify(state.saved.replies).includes(recordId);
    },
  });

  const unsubscribe = store.subscribe(() => {
    const { isLoaded, replies } = store.getState().saved;
    if (isLoaded) cache.save(replies);
  });

  async function load(): Promise<void> {
    const replies = await cache.load();
    if (isClosed) return;
    dispatch(savedRepliesLoaded(replies));
    outbox.send();
    removeLeftoverFiles();
    await theirs.removeOthers();
  }
  load();

  function stop(): void {
    isClosed = true;
    unsubscribe();
    outbox.close();
    cache.stop();
  }

  return {
    outbox,
    stop,
    async clear(hasChosenToLeave) {
      stop();
      scanNote.set(null);
      removeLeftoverFiles();
      await cache.remove();
      if (hasChosenToLeave || (await vault.names()).length === 0) await vault.wipe();
    },
  };
}
