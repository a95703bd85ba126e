import type { OutputOf } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { Read } from '@/state/requests';
import { type Result, send } from '@/state/transport';

/** The token in the fragment of the one-time link that opened this screen. */
export function useLinkToken(): string {
  return useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
}

/** What a link is for. Asking never uses it up, so a mail scanner does no harm by loading the screen. */
export function useLinkPreview<Name extends 'previewInvitation' | 'startSetUp'>(
  name: Name,
  token: string,
): Read<OutputOf<Name>> {
  const [result, setResult] = useState<Result<unknown>>();
  const load = useCallback(() => {
    setResult(undefined);
    send<'previewInvitation' | 'startSetUp'>(name, { body: { token } }).then(setResult);
  }, [name, token]);
  useEffect(load, [load]);
  return { data: result?.data as OutputOf<Name> | undefined, error: result?.error, retry: load };
}

export function isDeadLink(error: { code: string } | undefined): boolean {
  return error?.code === 'link_expired' || error?.code === 'invalid_input';
}
