import type { Booking } from '@portal/contract';
import type { CallService } from './call-service';
import type { LocalMedia } from './local-media';
import { useWatched } from './use-watched';
import { Watched } from './watched';

export interface Call {
  booking: Booking;
  otherName: string;
  /** The address of its screen. */
  href: string;
  service: CallService;
  media: LocalMedia;
}

/** The call that this person is in. It belongs to no screen, so it carries on behind them all. */
export const currentCall = new Watched<{ call: Call | null }>({ call: null });

export function useCurrentCall(): Call | null {
  return useWatched(currentCall).call;
}
