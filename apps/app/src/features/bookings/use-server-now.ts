import type { OutputOf } from '@portal/contract';
import { type CalendarDate, wallClock } from '@portal/domain';
import { useEffect, useMemo, useState } from 'react';
import { api } from '@/state/api';

const MINUTE_MS = 60_000;
const GET_TIME = { name: 'getTime', input: {} } as const;

/**
 * The time by the portal's clock, which is the one that counts, however wrong the device's is. It moves on at
 * each whole minute. Until the portal has answered, it is the device's.
 */
export function useServerNow(): Date {
  // Not `useRead`, which would fall back on a saved reply and does not say when a reply came.
  const { data, fulfilledTimeStamp } = api.useReadQuery(GET_TIME, { refetchOnMountOrArgChange: true });
  const reply = data as OutputOf<'getTime'> | undefined;
  const aheadMs = reply && fulfilledTimeStamp ? Date.parse(reply.now) - fulfilledTimeStamp : 0;
  const [now, setNow] = useState(() => new Date(Date.now() + aheadMs));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      const nowMs = Date.now() + aheadMs;
      setNow(new Date(nowMs));
      timer = setTimeout(tick, MINUTE_MS - (nowMs % MINUTE_MS));
    }
    tick();
    return () => clearTimeout(timer);
  }, [aheadMs]);
  return now;
}

/** The portal's time, as seen from the device's zone. */
export interface ViewerTime {
  now: Date;
  zone: string;
  today: CalendarDate;
}

export function useViewerTime(): ViewerTime {
  const now = useServerNow();
  return useMemo(() => {
    const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return { now, zone, today: wallClock(now, zone).date };
  }, [now]);
}
