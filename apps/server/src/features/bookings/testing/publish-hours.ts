import type { Availability, SlotLength, WeeklyHours } from '@portal/domain';
import type { TestPortal } from '../../../testing';

export function everyDay(from: string, until: string, durationMin: SlotLength = 30): WeeklyHours[] {
  return [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from, until, durationMin }));
}

/** As the accountant would: every day from 09:00 to 12:00 with no notice, unless told otherwise. */
export async function publishHours(
  portal: Pick<TestPortal, 'as'>,
  accountant: { id: string; email: string },
  changes: Partial<Availability> = {},
) {
  const params = { userId: accountant.id };
  const { version } = await portal.as(accountant.email).call('getAvailability', { params });
  const body = {
    ...(version === 0 && { hours: everyDay('09:00', '12:00'), noticeHours: 0 }),
    ...changes,
    version,
  };
  return portal.as(accountant.email).call('updateAvailability', { params, body });
}
