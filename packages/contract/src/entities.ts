import {
  BUSINESS_KINDS,
  DEADLINE_CHANGES,
  ENTITY_KINDS,
  PAYE_FREQUENCIES,
  SERVICES,
  tidyAccountsOfficeReference,
  tidyCompanyNumber,
  tidyUtr,
  tidyVatNumber,
  VAT_PERIODS,
} from '@portal/domain';
import { z } from 'zod';
import {
  calendarDate,
  id,
  line,
  page,
  pageQuery,
  reference,
  searchText,
  storedDate,
  version,
} from './fields';
import { obligation } from './obligations';
import { ADMIN, EVERYONE, type Route, STAFF } from './route';

const contact = z.object({ id, name: z.string(), email: z.string() });
export type Contact = z.infer<typeof contact>;

const basics = z.object({
  id,
  firmId: id,
  kind: z.enum(ENTITY_KINDS),
  name: z.string().describe('A Personal entity bears its owner’s name'),
  companyNumber: z.string().nullable(),
  utr: z.string().nullable(),
  vatNumber: z.string().nullable(),
  yearEnd: storedDate.nullable().describe('Only its day and month count'),
  registerStatus: z.string().nullable().describe('As Companies House gave it. Null unless imported'),
  endedOn: storedDate.nullable().describe('When the engagement ended'),
  erasedOn: storedDate.nullable().describe('When its records were deleted'),
  clientIds: z.array(id),
  clients: z.array(contact),
  accountantId: id.nullable(),
  accountant: contact.nullable(),
});

const entitySummary = basics.extend({
  overdueCount: z.number().int(),
  nextTask: obligation
    .pick({ rule: true, type: true, action: true, periodLabel: true, dueDate: true, status: true })
    .nullable()
    .describe('The open obligation with the earliest due date'),
});
export type EntitySummary = z.infer<typeof entitySummary>;

const entity = basics.extend({
  isPublic: z.boolean().describe('A plc, which has six months to file its accounts'),
  incorporatedOn: storedDate.nullable(),
  lastAccountsTo: storedDate.nullable().describe('The latest known: entered, imported or marked done'),
  lastConfirmationOn: storedDate.nullable().describe('The latest known: entered, imported or marked done'),
  accountsOfficeReference: z.string().nullable(),
  services: z.array(z.enum(SERVICES)),
  tradingSince: storedDate.nullable().describe('Where trade began after incorporation'),
  vatPeriod: z
    .enum(VAT_PERIODS)
    .nullable()
    .describe('Stagger 1 has a quarter to March, 2 to April and 3 to May'),
  vatYearEnd: storedDate.nullable().describe('Under annual accounting. Only its month counts'),
  payday: z.number().int().nullable().describe('The day of the month. 31 is the last day of any month'),
  payeFrequency: z.enum(PAYE_FREQUENCIES).describe('How often HMRC is paid'),
  pensionDutiesOn: storedDate.nullable(),
  lastReenrolmentOn: storedDate.nullable(),
  version,
});
export type Entity = z.infer<typeof entity>;

const PAYDAY_HINT = 'Choose a day of the month, from 1 to 31.';

const optionalFacts = z
  .object({
    companyNumber: reference(tidyCompanyNumber),
    utr: reference(tidyUtr),
    vatNumber: reference(tidyVatNumber),
    yearEnd: calendarDate.nullable(),
    isPublic: z.boolean(),
    incorporatedOn: calendarDate.nullable(),
    lastAccountsTo: calendarDate.nullable(),
    lastConfirmationOn: calendarDate.nullable(),
    accountsOfficeReference: reference(tidyAccountsOfficeReference),
    services: z.array(z.enum(SERVICES, 'Choose from the listed services.')).max(50),
    tradingSince: calendarDate.nullable(),
    vatPeriod: z.enum(VAT_PERIODS, 'Choose when the VAT periods end.').nullable(),
    vatYearEnd: calendarDate.nullable(),
    payday: z.number(PAYDAY_HINT).int(PAYDAY_HINT).min(1, PAYDAY_HINT).max(31, PAYDAY_HINT).nullable(),
    payeFrequency: z.enum(PAYE_FREQUENCIES, 'Choose monthly or quarterly.'),
    pensionDutiesOn: calendarDate.nullable(),
    lastReenrolmentOn: calendarDate.nullable(),
  })
  .partial();

export const newEntity = optionalFacts.extend({
  name: line('Enter the name of the business.'),
  kind: z.enum(BUSINESS_KINDS, 'Choose a type of business.'),
});

export const entityChanges = newEntity.partial();

const deadlineChange = obligation
  .pick({ rule: true, type: true, action: true, periodLabel: true, dueDate: true })
  .extend({
    change: z
      .enum(DEADLINE_CHANGES)
      .describe(
        '`settle` marks it done, `adopt` takes a hand-added one into its series, and `keep` leaves open one that is no longer called for',
      ),
    before: obligation.pick({ periodLabel: true, dueDate: true }).nullable().describe('Given for a move'),
  });
export type DeadlineChange = z.infer<typeof deadlineChange>;

export const ENTITY_VIEWS = ['all', 'mine', 'overdue', 'due_soon', 'flagged', 'ended'] as const;
export type EntityView = (typeof ENTITY_VIEWS)[number];

const params = z.object({ entityId: id });
const linkParams = params.extend({ userId: id });

export const entityRoutes = {
  listEntities: {
    method: 'GET',
    path: '/api/entities',
    summary: 'A client’s own entities, or all of the firm’s for staff, by name',
    roles: EVERYONE,
    query: z.object({
      ...pageQuery,
      search: searchText.describe('Words in a name, company number or contact; or a whole UTR or VAT number'),
      view: z.enum(ENTITY_VIEWS).default('all'),
      personId: id.optional().describe('Only those that this person is linked or assigned to'),
      only: z.literal('businesses').optional().describe('Leaves out Personal entities'),
    }),
    output: page(entitySummary),
    shows: ['entities', 'obligations'],
  },
  countEntities: {
    method: 'GET',
    path: '/api/entity-counts',
    summary: 'How many entities each view of the list holds',
    roles: STAFF,
    output: z.record(z.enum(ENTITY_VIEWS), z.number().int()),
    shows: ['entities', 'obligations'],
  },
  getEntity: {
    method: 'GET',
    path: '/api/entities/{entityId}',
    summary: 'One entity',
    roles: EVERYONE,
    params,
    output: entity,
    shows: ['entities', 'obligations'],
  },
  createEntity: {
    method: 'POST',
    path: '/api/entities',
    summary: 'Add a business, with the deadlines that follow from its facts',
    roles: STAFF,
    body: newEntity,
    output: entity,
    errors: ['conflict'],
    changes: ['entities'],
    offline: 'queued',
  },
  updateEntity: {
    method: 'PATCH',
    path: '/api/entities/{entityId}',
    summary:
      'Change an entity’s facts, and move its deadlines to match. A Personal entity takes only `utr` and `services`',
    roles: STAFF,
    params,
    body: entityChanges.extend({ version }),
    output: entity,
    errors: ['conflict', 'stale'],
    changes: ['entities', 'obligations'],
    offline: 'queued',
  },
  previewEntityChange: {
    method: 'POST',
    path: '/api/entities/{entityId}/preview',
    summary: 'What the same changes to an entity would do to its deadlines. Nothing is saved',
    roles: STAFF,
    params,
    body: entityChanges,
    output: z.object({ changes: z.array(deadlineChange) }),
    errors: ['conflict'],
    changes: [],
    offline: 'blocked',
  },
  assignAccountant: {
    method: 'PUT',
    path: '/api/entities/{entityId}/accountant',
    summary: 'Assign a member of staff to an entity, or nobody',
    roles: ADMIN,
    params,
    body: z.object({ accountantId: id.nullable() }),
    changes: ['entities'],
    offline: 'queued',
  },
  linkClient: {
    method: 'PUT',
    path: '/api/entities/{entityId}/clients/{userId}',
    summary: 'Let a client see a business',
    roles: ADMIN,
    params: linkParams,
    errors: ['conflict'],
    changes: ['entities'],
    offline: 'queued',
  },
  unlinkClient: {
    method: 'DELETE',
    path: '/api/entities/{entityId}/clients/{userId}',
    summary: 'Take a business away from a client, at once',
    roles: ADMIN,
    params: linkParams,
    errors: ['conflict'],
    changes: ['entities'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
