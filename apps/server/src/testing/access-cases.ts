import { randomUUID } from 'node:crypto';
import type { Routes } from '@portal/contract';
import { accountCases } from '../features/account/testing/access-cases';
import { auditLogCases } from '../features/audit-log/testing/access-cases';
import { bookingCases } from '../features/bookings/testing/access-cases';
import { calendarFeedCases } from '../features/calendar-feeds/testing/access-cases';
import { callCases } from '../features/calls/testing/access-cases';
import { firmCases } from '../features/firm/testing/access-cases';
import { idCheckCases } from '../features/id-checks/testing/access-cases';
import { importCases } from '../features/import/testing/access-cases';
import { inboxCases } from '../features/inbox/testing/access-cases';
import { invoiceCases } from '../features/invoices/testing/access-cases';
import { leaverCases } from '../features/leavers/testing/access-cases';
import { letterCases } from '../features/letters/testing/access-cases';
import { messageCases } from '../features/messages/testing/access-cases';
import { notificationCases } from '../features/notifications/testing/access-cases';
import { operationCases } from '../features/operations/testing/access-cases';
import { paymentCases } from '../features/payments/testing/access-cases';
import { registerCases } from '../features/register/testing/access-cases';
import { requestCases } from '../features/requests/testing/access-cases';
import { taxPaymentCases } from '../features/tax-payments/testing/access-cases';
import { workListCases } from '../features/work-list/testing/access-cases';
import { ADMIN_EMAIL, samplePdf, TEST_PASSWORD, type TestPortal } from '.';
import {
  ANY_STAFF,
  type CasesFor,
  ENTITY_VIEWERS,
  nothing,
  OWN_STAFF,
  ofEntity,
  type PublicCase,
  type PublicName,
  SIGNED_IN,
  type World,
} from './access-world';

const ofDocument = ({ document }: World) => ({ params: { documentId: document.id } });
const RECEIPT = { title: 'Receipt', category: 'receipts', taxYear: '2026-27' } as const;

async function newAttachment({ portal, entity, obligation }: World, isAttached: boolean) {
  const obligationId = obligation.id;
  const { id } = await portal.addDocument({ entityId: entity.id, ...(isAttached && { obligationId }) });
  return { params: { obligationId, documentId: id } };
}

const VAT_RETURN = { type: 'vat', periodLabel: 'Quarter to 30 Jun', dueDate: '2027-08-07' } as const;

export const GUARDED_CASES: CasesFor<Routes> = {
  ...letterCases,
  ...idCheckCases,
  ...firmCases,
  ...invoiceCases,
  ...paymentCases,
  ...bookingCases,
  ...callCases,
  ...accountCases,
  ...notificationCases,
  ...leaverCases,
  ...auditLogCases,
  ...calendarFeedCases,
  ...importCases,
  ...registerCases,
  ...workListCases,
  ...taxPaymentCases,
  ...requestCases,
  ...messageCases,
  ...inboxCases,
  ...operationCases,
  setAccent: { rightful: ['admin', 'otherAdmin'], input: () => ({ body: { accent: '#7A1F4E' } }) },
  createLiveTicket: { rightful: SIGNED_IN, input: nothing },
  signOut: { rightful: SIGNED_IN, input: nothing },
  getMe: { rightful: SIGNED_IN, input: nothing },
  listPeople: { rightful: ANY_STAFF, input: () => ({ query: {} }) },
  getPerson: { rightful: OWN_STAFF, input: ({ linked }) => ({ params: { userId: linked.id } }) },
  updatePerson: {
    rightful: ['admin'],
    input: ({ linked }) => ({ params: { userId: linked.id }, body: { name: 'New Name' } }),
  },
  invitePerson: {
    rightful: ['admin', 'otherAdmin'],
    input: (_, actor) => ({ body: { name: 'New Person', email: `${actor}@new.test`, role: 'client' } }),
  },
  renewInvitation: { rightful: ['admin'], input: ({ invited }) => ({ params: { userId: invited.id } }) },
  countUninvited: { rightful: ['admin', 'otherAdmin'], input: nothing },
  inviteUninvited: { rightful: ['admin', 'otherAdmin'], input: () => ({ body: { count: 0 } }) },
  listEntities: { rightful: SIGNED_IN, input: () => ({ query: {} }) },
  countEntities: { rightful: ANY_STAFF, input: nothing },
  getEntity: { rightful: ENTITY_VIEWERS, input: ofEntity },
  createEntity: {
    rightful: ANY_STAFF,
    input: () => ({ body: { name: 'New Ltd', kind: 'limited_company' } }),
  },
  updateEntity: {
    rightful: OWN_STAFF,
    async input(world, actor) {
      const { version } = await world.portal.as(ADMIN_EMAIL).call('getEntity', ofEntity(world));
      return { ...ofEntity(world), body: { version, name: `Renamed by ${actor}` } };
    },
  },
  previewEntityChange: {
    rightful: OWN_STAFF,
    input: (world) => ({ ...ofEntity(world), body: { services: ['cis'] } }),
  },
  assignAccountant: {
    rightful: ['admin'],
    input: (world) => ({ ...ofEntity(world), body: { accountantId: null } }),
  },
  linkClient: {
    rightful: ['admin'],
    input: ({ entity, unlinked }) => ({ params: { entityId: entity.id, userId: unlinked.id } }),
  },
  unlinkClient: {
    rightful: ['admin'],
    input: ({ entity, linked }) => ({ params: { entityId: entity.id, userId: linked.id } }),
  },
  getDashboard: { rightful: ENTITY_VIEWERS, input: ofEntity },
  getObligation: {
    rightful: ENTITY_VIEWERS,
    input: ({ obligation }) => ({ params: { obligationId: obligation.id } }),
  },
  createObligation: { rightful: OWN_STAFF, input: (world) => ({ ...ofEntity(world), body: VAT_RETURN }) },
  updateObligation: {
    rightful: OWN_STAFF,
    async input({ portal, entity }) {
      const { id, version } = await portal.addObligation({ entityId: entity.id });
      return { params: { obligationId: id }, body: { version, status: 'done' } };
    },
  },
  deleteObligation: {
    rightful: OWN_STAFF,
    async input({ portal, entity }) {
      return { params: { obligationId: (await portal.addObligation({ entityId: entity.id })).id } };
    },
  },
  listDocuments: { rightful: ENTITY_VIEWERS, input: (world) => ({ ...ofEntity(world), query: {} }) },
  downloadDocuments: { rightful: OWN_STAFF, input: (world) => ({ ...ofEntity(world), query: {} }) },
  getDocument: { rightful: ENTITY_VIEWERS, input: ofDocument },
  getContent: { rightful: ENTITY_VIEWERS, input: ofDocument },
  getThumbnail: { rightful: ENTITY_VIEWERS, input: ofDocument },
  createDocument: {
    rightful: ENTITY_VIEWERS,
    input: ({ entity }) => ({
      params: { documentId: randomUUID() },
      body: { ...RECEIPT, entityId: entity.id },
    }),
  },
  uploadContent: {
    rightful: ['linkedClient'],
    async input({ portal, entity, linked }) {
      const params = { documentId: randomUUID() };
      await portal
        .as(linked.email)
        .call('createDocument', { params, body: { ...RECEIPT, entityId: entity.id } });
      return { params, body: samplePdf() };
    },
  },
  updateDocument: {
    rightful: ENTITY_VIEWERS,
    async input({ portal, entity }) {
      const { id, version } = await portal.addDocument({ entityId: entity.id });
      return { params: { documentId: id }, body: { version, title: 'Renamed' } };
    },
  },
  removeDocument: {
    rightful: ENTITY_VIEWERS,
    async input({ portal, entity }) {
      return { params: { documentId: (await portal.addDocument({ entityId: entity.id })).id } };
    },
  },
  attachDocument: { rightful: ENTITY_VIEWERS, input: (world) => newAttachment(world, false) },
  detachDocument: { rightful: ENTITY_VIEWERS, input: (world) => newAttachment(world, true) },
};

const email = ADMIN_EMAIL;
const password = 'otter-granite-violin-7';
const setUpToken = (portal: TestPortal) => new URL(portal.setUpLink).hash.slice(1);
const wrongToken = { token: 'not-a-real-token' };

async function signInMail(portal: TestPortal) {
  await portal.anonymous.call('requestSignInLink', { body: { email } });
  return portal.nextMail(email);
}

async function invitationToken(portal: TestPortal): Promise<string> {
  const { id, email } = await portal.addClient({ hasJoined: false });
  await portal.as(ADMIN_EMAIL).call('renewInvitation', { params: { userId: id } });
  return (await portal.nextMail(email)).token;
}

export const PUBLIC_CASES: { [Name in PublicName]: PublicCase<Name> } = {
  getHealth: { input: nothing },
  getReadiness: { input: nothing },
  getOpenApi: { input: nothing },
  getPortal: { input: nothing },
  startSetUp: {
    needsEmptyPortal: true,
    input: (portal) => ({ body: { token: setUpToken(portal) } }),
    wrongSecret: wrongToken,
  },
  finishSetUp: {
    needsEmptyPortal: true,
    input: (portal) => ({
      body: {
        token: setUpToken(portal),
        firmName: 'Firm',
        name: 'Admin',
        email,
        password,
        hasSavedKey: true,
      },
    }),
    wrongSecret: wrongToken,
  },
  signIn: {
    signsIn: true,
    input: () => ({ body: { email, password: TEST_PASSWORD } }),
    wrongSecret: { password },
  },
  refreshSession: {
    signsIn: true,
    async input({ anonymous }) {
      const { refreshToken } = await anonymous.call('signIn', { body: { email, password: TEST_PASSWORD } });
      return { body: { refreshToken } };
    },
    wrongSecret: { refreshToken: 'not.real' },
  },
  requestSignInLink: { input: () => ({ body: { email } }) },
  requestPasswordReset: { input: () => ({ body: { email } }) },
  signInWithLink: {
    signsIn: true,
    async input(portal) {
      const { token, code } = await signInMail(portal);
      return { body: { token, code } };
    },
    wrongSecret: { code: 'AAAAAAAA' },
  },
  signInWithCode: {
    signsIn: true,
    input: async (portal) => ({ body: { email, code: (await signInMail(portal)).code } }),
    wrongSecret: { code: 'AAAAAAAA' },
  },
  resetPassword: {
    signsIn: true,
    async input(portal) {
      const { email } = await portal.addClient();
      await portal.anonymous.call('requestPasswordReset', { body: { email } });
      return { body: { token: (await portal.nextMail(email)).token, password } };
    },
    wrongSecret: wrongToken,
  },
  previewInvitation: {
    input: async (portal) => ({ body: { token: await invitationToken(portal) } }),
    wrongSecret: wrongToken,
  },
  acceptInvitation: {
    signsIn: true,
    input: async (portal) => ({ body: { token: await invitationToken(portal), password } }),
    wrongSecret: wrongToken,
  },
};
