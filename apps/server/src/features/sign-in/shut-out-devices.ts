import type { User } from '@portal/contract';
import type { AuditEntry } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import type { Tx } from '../../core/transaction';
import { revokeCalendarFeed } from '../calendar-feeds';
import { endSessions, type WhichSessions } from './end-sessions';
import { tellOfChange } from './security-letters';

/**
 * Ends sessions that may be in the wrong hands, and a calendar link that they could have made, which needs no
 * session. Resolves to how many sessions.
 */
export async function shutOutDevices(
  tx: Tx,
  deps: Pick<Dependencies, 'mailer'>,
  user: User,
  which: WhichSessions = {},
  action: AuditEntry['action'] = 'session.ended',
): Promise<number> {
  if (await revokeCalendarFeed(tx, user, which)) {
    await tellOfChange(tx, deps, user, {
      subject: 'Your calendar link has stopped',
      detail:
        'It was stopped when the device that made it was shut out of your account. To keep your calendar up to date, make a new link in Settings.',
    });
  }
  return endSessions(tx, { userId: user.id, firmId: user.firmId, ...which }, action);
}
