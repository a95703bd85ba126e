import { reachablePeople } from '../../core/audience';
import type { Tx } from '../../core/transaction';

export interface ChaseableClient {
  entityId: string;
  userId: string;
  name: string;
}

/** Whether the portal has a mail server. */
export interface Mailing {
  hasMail: boolean;
}

/** These entities' clients who would hear of a request: by e-mail, or else on a phone. */
export function chaseableClients(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  entityIds: readonly string[],
  { hasMail }: Mailing,
): Promise<ChaseableClient[]> {
  return reachablePeople(db, now)
    .innerJoin('entityClients', 'entityClients.userId', 'users.id')
    .select(['entityClients.entityId', 'users.id as userId', 'users.name'])
    .where('entityClients.entityId', 'in', entityIds)
    .where((eb) => {
      const mutes = eb
        .selectFrom('notificationMutes')
        .select('channel')
        .whereRef('notificationMutes.userId', '=', 'users.id')
        .where('kind', '=', 'requests');
      const phones = eb
        .selectFrom('pushDevices')
        .select('tokenHash')
        .whereRef('pushDevices.userId', '=', 'users.id');
      const isOn = (channel: 'email' | 'push') => eb.not(eb.exists(mutes.where('channel', '=', channel)));
      return eb.or([...(hasMail ? [isOn('email')] : []), eb.and([isOn('push'), eb.exists(phones)])]);
    })
    .orderBy('users.name')
    .execute();
}
