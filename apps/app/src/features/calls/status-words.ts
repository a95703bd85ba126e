import { type CallState, RECONNECT_TRIES } from './call-service';

/** One line on how the call stands, for its screen and its bar. */
export function callStatus({ phase, attempt, presence }: CallState, otherName: string): string {
  switch (phase) {
    case 'waiting':
      return `Waiting for ${otherName}…`;
    case 'connecting':
      return 'Connecting…';
    case 'reconnecting':
      return `Reconnecting… try ${attempt} of ${RECONNECT_TRIES}`;
    case 'lost':
      return 'The call has lost its connection';
    case 'ended':
      return 'The call has ended';
    case 'live':
      return presence?.video === 'screen'
        ? `${otherName} is sharing their screen`
        : `In a call with ${otherName}`;
  }
}
