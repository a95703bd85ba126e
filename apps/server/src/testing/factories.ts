import type { Document, Entity, NewDocument, Obligation, User } from '@portal/contract';
import { addDays, type Role, taxYearOf } from '@portal/domain';
import { requirePerson } from '../core/access';
import type { Dependencies } from '../core/dependencies';
import { findFirm } from '../core/firm';
import { type Tx, transact } from '../core/transaction';
import { addDocument, toDocument } from '../features/documents';
import { assignAccountant, createEntity, linkClient, type NewEntity } from '../features/entities';
import { toEntity } from '../features/entities/replies';
import { addObligation, type NewObligation } from '../features/obligations';
import { toObligation } from '../features/obligations/rows';
import { createUser } from '../features/people';
import { createFirm } from '../features/portal';
import { hashPassword } from '../features/sign-in';
import { samplePdf } from './sample-pdf';

export const TEST_PASSWORD = 'plum-ledger-kayak-41';

let passwordHash: Promise<string> | undefined;

interface PersonOptions {
  name?: string;
  email?: string;
  firmId?: string;
  /** False leaves them as if invited, with no password. */
  hasJoined?: boolean;
}

type EntityOptions = Partial<NewEntity> & { firmId?: string; clientIds?: string[]; accountantId?: string };

/** Each goes through the product's own operations, so audit rows and live events follow. */
export interface Factories {
  addFirm(name: string): Promise<{ id: string; name: string }>;
  addClient(options?: PersonOptions & { entityIds?: string[] }): Promise<User & { personalEntityId: string }>;
  addStaff(options?: PersonOptions & { role?: 'accountant' | 'admin' }): Promise<User>;
  /** A limited company with no dates, and so no deadlines, unless told otherwise. */
  addEntity(options?: EntityOptions): Promise<Entity>;
  /** A VAT return due in 60 days, unless told otherwise. */
  addObligation(options: Partial<NewObligation> & { entityId: string }): Promise<Obligation>;
  /**
   * A small PDF receipt of this tax year, unless told otherwise. Its owner is a client of the entity, or staff
   * where there is none or only staff may file it. Its thumbnail is made by `catchUp`, or when asked for.
   */
  addDocument(
    options: Partial<NewDocument> & { entityId: string; ownerId?: string; bytes?: Uint8Array },
  ): Promise<Document>;
}

export function factories(dependencies: () => Dependencies): Factories {
  let count = 0;
  const write = <Result>(work: (tx: Tx) => Promise<Result>) =>
    transact(dependencies(), null, (tx) => {
      tx.isQuiet = true;
      return work(tx);
    });
  const entityRow = (tx: Tx, id: string) =>
    tx.db.selectFrom('entities').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

  async function ownFirmId(tx: Tx): Promise<string> {
    const firm = await findFirm(tx.db);
    if (!firm) throw new Error('Set up the firm first.');
    return firm.id;
  }

  async function addPerson(tx: Tx, role: Role, { name, email, firmId, hasJoined = true }: PersonOptions) {
    count += 1;
    passwordHash ??= hashPassword(TEST_PASSWORD);
    return createUser(tx, firmId ?? (await ownFirmId(tx)), {
      role,
      name: name ?? `Test ${role} ${count}`,
      email: email ?? `${role}${count}@example.test`,
      passwordHash: hasJoined ? await passwordHash : undefined,
    });
  }

  async function ownerFor(tx: Tx, entityId: string, ownerId: string | undefined, isStaffWork: boolean) {
    const { firmId } = await entityRow(tx, entityId);
    const people = tx.db.selectFrom('users').select(['id as userId', 'firmId', 'role']).orderBy('email');
    if (ownerId) return people.where('id', '=', ownerId).executeTakeFirstOrThrow();
    const linked = tx.db.selectFrom('entityClients').select('userId').where('entityId', '=', entityId);
    const client = !isStaffWork && (await people.where('id', 'in', linked).executeTakeFirst());
    return (
      client || people.where('firmId', '=', firmId).where('role', '!=', 'client').executeTakeFirstOrThrow()
    );
  }

  return {
    addFirm: (name) => write((tx) => createFirm(tx, name)),

    addClient: ({ entityIds = [], ...options } = {}) =>
      write(async (tx) => {
        const { user, personalEntity } = await addPerson(tx, 'client', options);
        for (const id of entityIds) await linkClient(tx, await entityRow(tx, id), user);
        return { ...user, personalEntityId: personalEntity?.id ?? '' };
      }),

    addStaff: ({ role = 'accountant', ...options } = {}) =>
      write(async (tx) => (await addPerson(tx, role, options)).user),

    addEntity: ({ firmId, clientIds = [], accountantId, ...facts } = {}) =>
      write(async (tx) => {
        count += 1;
        const details = { name: `Example ${count} Ltd`, kind: 'limited_company', ...facts } as const;
        const entity = await createEntity(tx, firmId ?? (await ownFirmId(tx)), details);
        for (const id of clientIds)
          await linkClient(tx, entity, await requirePerson(tx.db, entity.firmId, id));
        if (accountantId) await assignAccountant(tx, entity, accountantId);
        return toEntity(tx, await entityRow(tx, entity.id));
      }),

    addObligation: ({ entityId, ...options }) =>
      write(async (tx) => {
        const details = { type: 'vat', periodLabel: 'Last quarter', dueDate: addDays(tx.today, 60) } as const;
        const row = await addObligation(tx, await entityRow(tx, entityId), { ...details, ...options });
        return toObligation(row, tx.today, []);
      }),

    addDocument: ({ ownerId, title, category = 'receipts', taxYear, bytes, ...options }) =>
      write(async (tx) => {
        count += 1;
        const isStaffWork = category === 'report' || options.isFirmOnly === true;
        const owner = await ownerFor(tx, options.entityId, ownerId, isStaffWork);
        const row = await addDocument(tx, dependencies().files, owner, {
          ...options,
          category,
          title: title ?? `Test document ${count}`,
          taxYear: taxYear ?? taxYearOf(tx.today),
          bytes: bytes ?? samplePdf(`Made-up document ${count}`),
        });
        return toDocument(tx.db, row);
      }),
  };
}
