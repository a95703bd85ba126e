import { BEFORE_JOINING, type CallService, NOBODY_THERE } from './call-service';
import { Watched } from './watched';

/** A call with oneself, with no network: the other side is whatever is sent. */
export function loopbackCallService(): CallService {
  const state = new Watched(BEFORE_JOINING);
  return {
    state,
    async join() {
      state.update({ phase: 'live' });
      return undefined;
    },
    async send({ audio, video, presence }) {
      state.update({ audio: audio?.stream ?? null, video: video?.stream ?? null, presence });
    },
    reconnect: () => state.update({ phase: 'live' }),
    leave: () => state.update({ ...NOBODY_THERE, phase: 'ended' }),
  };
}
