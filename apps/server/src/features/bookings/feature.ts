import type { Booking, bookingRoutes } from '@portal/contract';
import { canRecordOutcome, isStaff, londonDate } from '@portal/domain';
import type { Caller } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notFound, requireVersion } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { describeAvailability, requireAvailability, saveAvailability } from './availability';
import { bookSlot, moveBooking } from './book-slot';
import { calendarFile } from './calendar-file';
import { cancelBooking, requireClientMayChange } from './cancel-booking';
import { listAccountants, listSlots } from './free-slots';
import { invitationsJob } from './invitations';
import { listBookings } from './list-bookings';
import { type BookingRow, requireBooking, toBooking, updateBooking } from './rows';
import { startTrialBooking } from './trial-booking';

export function bookingFeature(deps: Dependencies): Feature<typeof bookingRoutes> {
  const { db, keys, clock } = deps;

  async function write(caller: Caller, work: (tx: Tx) => Promise<BookingRow>): Promise<Booking> {
    return toBooking(keys, await transact(deps, caller.userId, work));
  }

  return {
    jobs: [invitationsJob],
    handlers: {
      getTime: async () => ({ now: clock.now().toISOString() }),

      async getAvailability({ caller, params: { userId } }) {
        const saved = await requireAvailability(db, caller, userId);
        return describeAvailability({ db, keys, now: clock.now() }, userId, saved);
      },

      updateAvailability: ({ caller, params: { userId }, body }) =>
        transact(deps, caller.userId, async (tx) => {
          const before = await requireAvailability(tx.db, caller, userId);
          requireVersion(before, body.version);
          const after = { ...before, ...body, version: before.version + 1 };
          await saveAvailability(tx, { userId, firmId: caller.firmId }, after);
          return describeAvailability(tx, userId, after);
        }),

      listAccountants: ({ caller }) => listAccountants(deps, caller.firmId),

      listSlots: ({ caller, query }) => listSlots(deps, caller.firmId, query),

      listBookings: ({ caller, query }) => listBookings(deps, caller, query),

      getBooking: async ({ caller, params }) =>
        toBooking(keys, await requireBooking(db, caller, params.bookingId)),

      async getBookingCalendar({ caller, params }) {
        const row = await requireBooking(db, caller, params.bookingId);
        return {
          mime: 'text/calendar; charset=utf-8',
          fileName: `Consultation ${londonDate(new Date(row.start))}.ics`,
          bytes: Buffer.from(await calendarFile(deps, row, isStaff(caller.role) ? 'staff' : 'client')),
        };
      },

      createBooking: ({ caller, body }) => write(caller, (tx) => bookSlot(tx, caller, body)),

      moveBooking: ({ caller, params, body }) =>
        write(caller, async (tx) =>
          moveBooking(tx, caller, await requireBooking(tx.db, caller, params.bookingId), body.slotId),
        ),

      cancelBooking: ({ caller, params }) =>
        write(caller, async (tx) => {
          const row = await requireBooking(tx.db, caller, params.bookingId);
          if (row.status === 'cancelled') return row;
          if (!isStaff(caller.role)) await requireClientMayChange(tx, row);
          return cancelBooking(tx, row);
        }),

      async setBookingOutcome({ tx, caller, params, body: { status } }) {
        const row = await requireBooking(tx.db, caller, params.bookingId);
        if (!canRecordOutcome(row, tx.now)) {
          const reason = row.status === 'cancelled' ? 'was cancelled' : 'has not started yet';
          throw new ApiError('conflict', `This consultation ${reason}, so it has no outcome to record.`);
        }
        return toBooking(keys, await updateBooking(tx, row, status, { status }));
      },

      async startTrialBooking({ caller, body }) {
        if (!deps.isDemo) throw notFound();
        return write(caller, (tx) => startTrialBooking(tx, caller, body.withEmail));
      },
    },
  };
}
