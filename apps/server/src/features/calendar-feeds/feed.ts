import { addDays, addMonths, isStaff, type Role, taskName } from '@portal/domain';
import type { ICalEventData } from 'ical-generator';
import { visibleTo } from '../../core/access';
import { DAY_MS, timestampAfter, todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { bookingsSeenBy, consultationEvent } from '../bookings';

const MOST_EVENTS = 1000;
const MONTHS_AHEAD = 12;
const PAST_DAYS = 30;

export interface Reader {
  userId: string;
  firmId: string;
  role: Role;
  firmName: string;
}

/** For staff, those of the entities that they look after. */
async function deadlines({ db, clock, url }: Dependencies, reader: Reader): Promise<ICalEventData[]> {
  const side = isStaff(reader.role) ? '/staff' : '';
  const entities = db
    .selectFrom('entities')
    .select('id')
    .where(visibleTo(reader))
    .$if(isStaff(reader.role), (query) => query.where('accountantId', '=', reader.userId));
  const rows = await db
    .selectFrom('obligations')
    .innerJoin('entities', 'entities.id', 'obligations.entityId')
    .select([
      'obligations.id',
      'obligations.version',
      'rule',
      'type',
      'action',
      'periodLabel',
      'dueDate',
      'updatedAt',
      'name',
    ])
    .where('entityId', 'in', entities)
    .where('status', '!=', 'done')
    .where('deletedAt', 'is', null)
    .where('dueDate', '<=', addMonths(todayAt(clock.now()), MONTHS_AHEAD))
    .orderBy('dueDate')
    .limit(MOST_EVENTS)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    sequence: row.version,
    stamp: new Date(row.updatedAt),
    allDay: true,
    start: new Date(row.dueDate),
    // RFC 5545 ends a whole day at the start of the next.
    end: new Date(addDays(row.dueDate, 1)),
    summary: `${taskName(row)}: ${row.name}`,
    url: `${url}${side}/obligations/${row.id}`,
  }));
}

async function consultations({ db, clock, url }: Dependencies, reader: Reader): Promise<ICalEventData[]> {
  const side = isStaff(reader.role) ? 'staff' : 'client';
  const rows = await bookingsSeenBy(db, reader)
    .where(side === 'staff' ? 'accountantId' : 'clientId', '=', reader.userId)
    .where('status', '!=', 'cancelled')
    .where('start', '>=', timestampAfter(clock.now(), -PAST_DAYS * DAY_MS))
    .orderBy('start')
    .limit(MOST_EVENTS)
    .execute();
  return rows.map((row) => consultationEvent(row, side, reader.firmName, url));
}

/** What this person may see now. It holds no note, topic, reference or amount. */
export async function feedFor(deps: Dependencies, reader: Reader): Promise<string> {
  const { default: ical } = await import('ical-generator');
  const calendar = ical({
    prodId: '//Client Portal//Calendar feed//EN',
    events: [...(await deadlines(deps, reader)), ...(await consultations(deps, reader))],
    name: reader.firmName,
  });
  // The library leaves the last line without its ending.
  return `${calendar.toString()}\r\n`;
}
