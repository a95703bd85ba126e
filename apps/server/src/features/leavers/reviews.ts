import type { OutputOf } from '@portal/contract';
import { AML_RETENTION_YEARS, addMonths, type CalendarDate, retentionEndsOn } from '@portal/domain';
import { DAY_MS, timestampAfter, todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';

const LIMIT = 100;
const NEWS_FOR_MS = 14 * DAY_MS;

export async function getLeaverReviews(
  { db, clock }: Dependencies,
  firmId: string,
): Promise<OutputOf<'getLeaverReviews'>> {
  const today = todayAt(clock.now());
  const ended = await db
    .selectFrom('entities')
    .select(['id', 'name', 'endedOn'])
    .where('firmId', '=', firmId)
    // A month wide of the mark, since counting back from a leap year is not the reverse of counting on.
    .where('endedOn', '<=', addMonths(today, 1 - AML_RETENTION_YEARS * 12))
    .where('erasedOn', 'is', null)
    .orderBy('endedOn')
    .orderBy('id')
    .limit(LIMIT)
    .$narrowType<{ endedOn: CalendarDate }>()
    .execute();
  const deletedAccounts = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('firmId', '=', firmId)
    .where('deletedAt', '>', timestampAfter(clock.now(), -NEWS_FOR_MS))
    // Once an admin has ended their Personal engagement, there is nothing more to tell.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('entities')
            .select('id')
            .whereRef('ownerId', '=', 'users.id')
            .where('endedOn', 'is not', null),
        ),
      ),
    )
    .orderBy('deletedAt')
    .limit(LIMIT)
    .execute();
  return { dueForDeletion: ended.filter((row) => retentionEndsOn(row.endedOn) <= today), deletedAccounts };
}
