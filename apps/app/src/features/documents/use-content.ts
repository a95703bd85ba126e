import { useCallback, useEffect, useState } from 'react';
import type { Read } from '@/state/requests';
import { useSession } from '@/state/store';
import type { Result } from '@/state/transport';

/** A document's bytes, held only while its screen is open and never saved on the device. */
export function useContent(documentId: string): Read<Uint8Array> {
  const session = useSession();
  const [result, setResult] = useState<Result<Uint8Array>>();
  const load = useCallback(() => {
    setResult(undefined);
    session.call('getContent', { params: { documentId } }).then(setResult);
  }, [session, documentId]);
  useEffect(load, [load]);
  return { data: result?.data, error: result?.error, retry: load };
}
