import type { InputOf, RouteName, Routes } from '@portal/contract';
import { useEffect, useState } from 'react';
import { RETRY_AFTER_MS } from '@/state/missed-reads';
import type { Read } from '@/state/requests';
import { useAppSelector, useSession } from '@/state/store';
import type { Result } from '@/state/transport';

export type FileRoute = {
  [Name in RouteName]: Routes[Name] extends { gives: unknown } ? Name : never;
}[RouteName];

/** A large file that is always cut must not use up someone's mobile data. */
const UNASKED_RETRIES = 3;

/** A file's bytes, held only while its screen is open and never saved on the device. */
export function useBytes<Name extends FileRoute>(name: Name, input: InputOf<Name>): Read<Uint8Array> {
  const session = useSession();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<{ to: string; result: Result<Uint8Array> }>();
  const request = JSON.stringify({ name, input, tries });
  useEffect(() => {
    let isWanted = true;
    const { name, input } = JSON.parse(request);
    session.call<FileRoute>(name, input).then((result) => isWanted && setAnswer({ to: request, result }));
    return () => {
      isWanted = false;
    };
  }, [session, request]);
  const result = answer?.to === request ? answer.result : undefined;

  // A download that was cut off starts again when the connection returns.
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const isWorthRetrying = isReachable && result?.error?.code === 'unreachable' && tries < UNASKED_RETRIES;
  useEffect(() => {
    if (!isWorthRetrying) return;
    const timer = setTimeout(() => setTries(tries + 1), RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isWorthRetrying, tries]);

  return { data: result?.data, error: result?.error, retry: () => setTries(tries + 1) };
}

export function useContent(documentId: string): Read<Uint8Array> {
  return useBytes('getContent', { params: { documentId } });
}
