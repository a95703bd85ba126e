import type { Ending } from './call-service';

export const ENDINGS: Record<Ending, { title: string; message: string }> = {
  replaced: {
    title: 'The call moved to your other device',
    message: 'You joined it from another device or tab, so it has ended here.',
  },
  cancelled: {
    title: 'The call has ended',
    message: 'This consultation was cancelled or moved.',
  },
  over: {
    title: 'The call has ended',
    message: 'The time booked for this consultation has passed.',
  },
  abandoned: {
    title: 'The call has ended',
    message: 'The connection did not come back, so your camera and microphone are off.',
  },
  withdrawn: {
    title: 'The call has ended',
    message: 'This consultation is no longer open to you.',
  },
};
