import type { ErrorReply } from '@portal/contract';
import { useRef } from 'react';

/**
 * Sends an edit with the version that was seen when the form opened. Once the editor has been told of
 * someone else's change, saving again applies their own changed fields on top of it.
 */
export function useEditVersion(
  latest: number,
): <Result>(edit: (version: number) => Promise<Result>) => Promise<Result> {
  const seen = useRef<number | null>(latest);
  return (edit) =>
    edit(seen.current ?? latest).catch((error: ErrorReply) => {
      if (error.code !== 'stale') throw error;
      seen.current = null;
      throw {
        ...error,
        message: 'Someone else changed this while you had it open. Save again to add your changes to theirs.',
      };
    });
}
