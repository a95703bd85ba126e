import { randomUUID } from 'node:crypto';
import { addDays } from '@portal/domain';
import { expect } from 'vitest';
import { todayAt } from '../apps/server/src/core/clock';
import type { Dependencies } from '../apps/server/src/core/dependencies';
import type { Random } from '../apps/server/src/demo/random';
import { everyDay, publishHours } from '../apps/server/src/features/bookings/testing/publish-hours';
import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { addLetter, signing } from '../apps/server/src/features/letters/testing/add-letter';
import type { Factories } from '../apps/server/src/testing/factories';
import { newPdf } from './clients';
import type { PayingSite } from './paying-site';

/** One thing that a client does. */
export interface Deed {
  /** Resolves once the portal has acknowledged it. Called again, it repeats itself as the app would. */
  send(): Promise<void>;
  /** Throws unless the API shows it done, whole and once. */
  check(): Promise<void>;
}

export interface Work {
  name: string;
  /** Each deed leaves exactly one audit row of this kind. */
  auditAction: string;
  prepare(records: Factories & { deps: Dependencies }): Promise<Deed>;
}

const MOST_BOOKINGS_A_CLIENT = 10;

async function addSignedInClient({ as }: PayingSite, make: Factories) {
  const person = await make.addClient({ email: `${randomUUID()}@example.test` });
  await as(person).call('getMe');
  return { ...person, entityId: person.personalEntityId };
}

type Client = Awaited<ReturnType<typeof addSignedInClient>>;

function uploads({ as }: PayingSite, client: Client, random: Random): Work {
  const details = { entityId: client.entityId, title: 'Receipt', category: 'receipts', taxYear: '2026-27' };
  return {
    name: 'uploads',
    auditAction: 'document.added',
    async prepare() {
      const params = { documentId: randomUUID() };
      const bytes = newPdf(2 * random.between(1_000, 150_000));
      return {
        async send() {
          await as(client).call('createDocument', { params, body: details });
          await as(client).call('uploadContent', { params, body: bytes });
        },
        async check() {
          expect((await as(client).call('getContent', { params })).equals(bytes)).toBe(true);
        },
      };
    },
  };
}

function payments({ as, gateway }: PayingSite, client: Client): Work {
  return {
    name: 'payments',
    auditAction: 'invoice.payment_recorded',
    async prepare(records) {
      const params = { invoiceId: (await addInvoice(records, { entityId: client.entityId })).id };
      const takings = () =>
        gateway.ledger.contents.events.filter(
          (event) => event.kind === 'paid' && event.invoiceId === params.invoiceId,
        );
      let hasTried = false;
      return {
        async send() {
          if (takings().length === 0) {
            // A checkout that was being made when the server died holds the invoice for a minute, unless cancelled.
            if (hasTried) await as(client).call('cancelCheckout', { params });
            hasTried = true;
            const { url } = await as(client).call('startCheckout', { params, body: {} });
            await gateway.pay(url);
          }
          expect(await gateway.deliver(takings()[0])).toBe(204);
        },
        async check() {
          expect(takings()).toHaveLength(1);
          expect(await as(client).call('getInvoice', { params })).toMatchObject({
            status: 'paid',
            payments: [{ amountPence: 15_000 }],
          });
        },
      };
    },
  };
}

async function bookings(practice: PayingSite): Promise<Work> {
  const { as, admin } = practice;
  const accountant = await admin.call('getMe');
  await publishHours({ as: () => admin }, accountant, { hours: everyDay('00:00', '23:30') });
  const slots = [];
  let day = todayAt(new Date());
  let count = 0;
  let latestClient: Client;
  return {
    name: 'bookings',
    auditAction: 'booking.made',
    async prepare(records) {
      if (count++ % MOST_BOOKINGS_A_CLIENT === 0) latestClient = await addSignedInClient(practice, records);
      if (slots.length === 0) {
        day = addDays(day, 1);
        slots.push(...(await as(accountant).call('listSlots', { query: { from: day, to: day } })).items);
      }
      const client = latestClient;
      const body = { slotId: slots.shift().id, entityId: client.entityId, topic: 'VAT' };
      let id: string;
      return {
        async send() {
          ({ id } = await as(client).call('createBooking', { body }));
        },
        async check() {
          const { items } = await as(client).call('listBookings');
          expect(items.filter(({ slotId }) => slotId === body.slotId)).toMatchObject([
            { id, status: 'booked' },
          ]);
        },
      };
    },
  };
}

function signings({ as }: PayingSite, client: Client, signedIds: Set<string>): Work {
  return {
    name: 'signings',
    auditAction: 'letter.signed',
    async prepare(records) {
      const letter = await addLetter(records, {
        entityId: client.entityId,
        signerIds: [client.id],
        kind: 'approval',
        title: `Accounts ${randomUUID()}`,
      });
      let signedAt: string;
      return {
        async send() {
          ({ signedAt } = await as(client).call('signLetter', signing(letter)));
          signedIds.add(letter.id);
        },
        async check() {
          expect(await as(client).call('getLetter', { params: { letterId: letter.id } })).toMatchObject({
            status: 'signed',
            signedAt,
            signers: [{ state: 'signed', method: 'drawn', signedName: 'Test Signer' }],
          });
        },
      };
    },
  };
}

/** Uploads, card payments, bookings and signings. `signedIds` gathers the letters that were signed. */
export async function clientWork(practice: PayingSite, random: Random) {
  const client = await practice.site.open((make) => addSignedInClient(practice, make));
  const signedIds = new Set<string>();
  const works = [
    uploads(practice, client, random),
    payments(practice, client),
    await bookings(practice),
    signings(practice, client, signedIds),
  ];
  return { client, works, signedIds };
}
