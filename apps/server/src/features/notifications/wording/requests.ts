import {
  type CalendarDate,
  chasingToneOn,
  counted,
  fillChasingFields,
  formatDate,
  isChasingPaused,
  isItemMissing,
  PAST_DEADLINE_WORDING,
} from '@portal/domain';
import { chasingDatesOf, itemsOf, type RequestRow, stillWanting, visibleRequests } from '../../requests/rows';
import { readChasingWording } from '../../requests/wording';
import { timeLeftFor } from './lateness';
import { forWhom, type Reading, type Worded, type WordedItem, type Wording } from './wording';

/** A request as it stands at the moment of sending. */
export interface Wanted {
  request: RequestRow;
  wantedBy: CalendarDate;
  /** " for Example Ltd", or nothing. */
  whose: string;
  /** What the message names. */
  labels: string[];
  path: string;
}

/** Soonest first. An id may be a request's or its obligation's. */
async function stillWanted(
  { db, reader, wants }: Reading,
  ids: string[],
  only?: 'returned',
): Promise<Wanted[]> {
  if (!wants('requests')) return [];
  const requests = await stillWanting(visibleRequests(db, reader))
    .where((eb) => eb('requests.id', 'in', ids).or('obligationId', 'in', ids))
    .execute();
  if (requests.length === 0) return [];
  const items = await itemsOf(
    db,
    requests.map(({ id }) => id),
  );
  const named = items.filter(({ state }) => (only ? state === only : isItemMissing(state)));
  return requests
    .map((request) => ({
      request,
      wantedBy: chasingDatesOf(request).wantedBy,
      whose: forWhom({ name: request.entityName, kind: request.entityKind }),
      labels: named.filter(({ requestId }) => requestId === request.id).map(({ label }) => label),
      path: `/requests/${request.id}`,
    }))
    .filter(({ labels }) => labels.length > 0)
    .sort((one, other) => one.wantedBy.localeCompare(other.wantedBy));
}

export async function toChase(reading: Reading, ids: string[]): Promise<Wanted[]> {
  const wanted = await stillWanted(reading, ids);
  return wanted.filter(({ request }) => !isChasingPaused(reading.today, chasingDatesOf(request)));
}

export function listWanted(
  { request, wantedBy, whose, labels, path }: Wanted,
  today: CalendarDate,
): WordedItem {
  const { title, periodLabel, obligationId, deadline } = request;
  const dates = `${periodLabel} · Needed by ${formatDate(wantedBy)} · Deadline ${formatDate(deadline)}`;
  const detail =
    deadline < today ? `${dates} · ${timeLeftFor({ ...request, dueDate: deadline }, today)}` : dates;
  return { title: title + whose, detail, points: labels, path, obligationId };
}

function tallyOf(wanted: Wanted[]): string {
  const whose = new Set(wanted.map((one) => one.whose));
  return (
    counted(wanted.flatMap(({ labels }) => labels).length, 'item') + (whose.size === 1 ? [...whose][0] : '')
  );
}

/** The firm's own words for the soonest of them, as firm as its date calls for. */
export async function wordChasing(
  { db, reader, today }: Reading,
  { request, wantedBy, whose, labels }: Wanted,
): Promise<Pick<Wording, 'subject' | 'push' | 'paragraphs'>> {
  const tone = chasingToneOn(today, wantedBy);
  const { subject, text } =
    request.deadline < today && tone !== 'late'
      ? PAST_DEADLINE_WORDING
      : (await readChasingWording(db, reader.firmId))[tone];
  const date = formatDate(wantedBy, today);
  const fields = { request: request.title + whose, date, deadline: formatDate(request.deadline, today) };
  const tally = counted(labels.length, 'item') + whose;
  return {
    subject: fillChasingFields(subject, fields),
    push: tone === 'late' ? `We needed ${tally} by ${date}.` : `We still need ${tally} by ${date}.`,
    paragraphs: fillChasingFields(text, fields).split(/\s*\n\s*/),
  };
}

export async function wordRequests(reading: Reading, ids: string[]): Worded {
  const wanted = await stillWanted(reading, ids);
  const [first] = wanted;
  if (!first) return null;
  const isAlone = wanted.length === 1;
  const messages = new Set(wanted.flatMap(({ request }) => request.message || []));
  return {
    subject: isAlone ? first.request.title + first.whose : `Please send us ${tallyOf(wanted)}`,
    push: `Please send us ${tallyOf(wanted)}.`,
    paragraphs: [
      ...[...messages].flatMap((message) => message.split(/\s*\n\s*/)),
      'You can send everything from your phone’s browser. You need no app and no password.',
    ],
    items: wanted.map((one) => listWanted(one, reading.today)),
    action: isAlone ? 'Send your records' : 'Start with the first',
    path: first.path,
    chasing: 'request_notice',
  };
}

/** The reason stays in the portal. */
export async function wordReturns(reading: Reading, ids: string[]): Worded {
  const wanted = await stillWanted(reading, ids, 'returned');
  const [first] = wanted;
  if (!first) return null;
  const tally = tallyOf(wanted);
  return {
    subject: `Please look again at ${tally}`,
    push: `Please look again at ${tally}.`,
    paragraphs: [
      `Thank you for what you have sent. We need you to look again at ${tally}. Open the request to see why.`,
    ],
    items: wanted.map((one) => listWanted(one, reading.today)),
    action: 'See what is needed',
    path: first.path,
    chasing: 'return_notice',
  };
}
