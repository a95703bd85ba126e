import { useEffect } from 'react';
import { portalAddress } from '@/platform/portal-address';
import { useRead } from '@/state/requests';
import { showAccent } from '@/ui/theme';

/** Keeps the app in the firm's colour. */
export function useFirmAccent(): void {
  const accent = useRead('getPortal', portalAddress.get() ? {} : null).data?.accent;
  useEffect(() => {
    if (accent !== undefined) showAccent(accent);
  }, [accent]);
}
