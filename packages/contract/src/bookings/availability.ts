import { hoursProblem, timeOffSpan } from '@portal/domain';
import { z } from 'zod';
import { calendarDate, id, page, pageQuery, timestamp, version } from '../fields';
import { EVERYONE, type Route, STAFF } from '../route';
import { booking, slotLength } from './booking';

/** More than a month of one accountant's slots, even round the clock. */
const SLOTS_A_PAGE = 2000;
const MAX_NOTICE_HOURS = 30 * 24;
const NOTICE_HINT = `Use a whole number of hours, from 0 to ${MAX_NOTICE_HOURS}.`;
const TIME_HINT = 'Use a time on the hour or half hour, such as 09:30.';

const londonTime = z
  .string(TIME_HINT)
  .regex(/^(([01]\d|2[0-3]):[03]0|24:00)$/, { error: TIME_HINT, abort: true })
  .describe('On London’s clocks');

export const weeklyHours = z
  .array(
    z.object({
      weekday: z.literal([1, 2, 3, 4, 5, 6, 7], 'Use 1 for Monday, up to 7 for Sunday.') as z.ZodType<
        number,
        number
      >,
      from: londonTime,
      until: londonTime,
      durationMin: slotLength,
    }),
  )
  .max(168, { error: 'Use 168 stretches of hours or fewer.', abort: true })
  .superRefine((week, context) => {
    const message = week.map((stretch) => hoursProblem(stretch, week)).find(Boolean);
    if (message) context.addIssue({ code: 'custom', message });
  });

export const timeOff = z
  .object({
    firstDay: calendarDate,
    from: londonTime.default('00:00'),
    lastDay: calendarDate,
    until: londonTime.default('24:00'),
  })
  .refine(
    (period) => {
      const { start, end } = timeOffSpan(period);
      return start < end;
    },
    {
      path: ['lastDay'],
      error: 'Time off must end after it starts.',
      when: ({ issues }) => issues.length === 0,
    },
  );

const editable = z.object({
  hours: weeklyHours,
  timeOff: z.array(timeOff).max(200, 'Use 200 periods of time off or fewer.'),
  noticeHours: z.int(NOTICE_HINT).min(0, NOTICE_HINT).max(MAX_NOTICE_HOURS, NOTICE_HINT),
});

const availability = editable.extend({
  version,
  coveredBookings: z
    .array(booking)
    .describe('Upcoming consultations that fall in time off. They still stand'),
});
export type SavedAvailability = z.infer<typeof availability>;

const slot = z.object({
  id,
  accountantId: id,
  start: timestamp,
  end: timestamp,
  durationMin: slotLength,
  bookingId: id.nullable().describe('Null, since only free slots are listed'),
});
export type Slot = z.infer<typeof slot>;

const accountant = z.object({ id, name: z.string(), nextFreeAt: timestamp.nullable() });
export type BookableAccountant = z.infer<typeof accountant>;

const params = z.object({ userId: id });

export const availabilityRoutes = {
  getAvailability: {
    method: 'GET',
    path: '/api/people/{userId}/availability',
    summary:
      'The weekly hours, time off and minimum notice of yourself or, for an admin, any member of staff',
    roles: STAFF,
    params,
    output: availability,
    shows: ['slots', 'bookings'],
  },
  updateAvailability: {
    method: 'PATCH',
    path: '/api/people/{userId}/availability',
    summary: 'Replace the weekly hours, the time off or the notice. No booking is changed',
    roles: STAFF,
    params,
    body: editable.partial().extend({ version }),
    output: availability,
    errors: ['stale'],
    changes: ['slots'],
    offline: 'blocked',
  },
  listAccountants: {
    method: 'GET',
    path: '/api/accountants',
    summary: 'The members of staff who have published hours, by name',
    roles: EVERYONE,
    output: page(accountant),
    shows: ['slots', 'people'],
  },
  listSlots: {
    method: 'GET',
    path: '/api/slots',
    summary: 'Free slots by start, from one London date to another, both included',
    roles: EVERYONE,
    query: z
      .object({
        from: calendarDate,
        to: calendarDate,
        accountantId: id.optional(),
        cursor: pageQuery.cursor,
        limit: z.coerce.number<number>().int().min(1).max(SLOTS_A_PAGE).default(SLOTS_A_PAGE),
      })
      .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last date is before the first.' }),
    output: page(slot),
    shows: ['slots'],
  },
} as const satisfies Record<string, Route>;
