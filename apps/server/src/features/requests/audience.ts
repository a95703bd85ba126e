import { reachablePeople } from '../../core/audience';
import type { Database } from '../../db/schema';

export interface ChaseableClient {
  entityId: string;
  userId: string;
  name: string;
}

/** These entities' clients who would hear of a request: by e-mail, or else on a phone. */
export function chaseableClients(
  db: Database,
  now: Date,
  entityIds: readonly string[],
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
      return eb.or([isOn('email'), eb.and([isOn('push'), eb.exists(phones)])]);
    })
    .orderBy('users.name')
    .execute();
}
