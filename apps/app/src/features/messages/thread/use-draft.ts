import { useEffect, useState } from 'react';
import { useIdentity } from '@/state/store';
import type { Draft } from '../unsent';

export const EMPTY_DRAFT: Draft = { text: '', files: [] };

/** A note and a message are drafted apart, so that changing between them never sends one as the other. */
interface Drafts {
  kind: 'message' | 'note';
  message: Draft;
  note: Draft;
}

const kept = new Map<string, Drafts>();

/** What is being written in a thread. It is still there on coming back, for as long as the app stays open. */
export function useDrafts(
  threadId: string,
  firstKind: Drafts['kind'],
): [Drafts, (change: (drafts: Drafts) => Partial<Drafts>) => void] {
  const key = `${useIdentity().userId} ${threadId}`;
  const [drafts, setDrafts] = useState(
    kept.get(key) ?? { kind: firstKind, message: EMPTY_DRAFT, note: EMPTY_DRAFT },
  );
  useEffect(() => {
    const isBlank = [drafts.message, drafts.note].every(({ text, files }) => !text && files.length === 0);
    if (isBlank) kept.delete(key);
    else kept.set(key, drafts);
  }, [key, drafts]);
  return [drafts, (change) => setDrafts((before) => ({ ...before, ...change(before) }))];
}
