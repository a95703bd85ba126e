import type { InputOf, RouteName, Routes } from '@portal/contract';
import { ADMIN_EMAIL, type TestPortal } from '.';
import type { Input } from './api-client';

export const ACTORS = [
  'nobody',
  'unlinkedClient',
  'linkedClient',
  'accountant',
  'admin',
  'otherAdmin',
] as const;
export type Actor = (typeof ACTORS)[number];

/** Two firms, in which every list has rows that some actor must not see. */
export async function buildWorld(portal: TestPortal) {
  const accountant = await portal.addStaff();
  const linked = await portal.addClient();
  const unlinked = await portal.addClient();
  const invited = await portal.addClient({ hasJoined: false });
  const entity = await portal.addEntity({ clientIds: [linked.id], accountantId: accountant.id });
  const unlinkedEntity = await portal.addEntity({ clientIds: [unlinked.id] });
  const obligation = await portal.addObligation({ entityId: entity.id, dueDate: '2027-01-01' });
  const unlinkedObligation = await portal.addObligation({ entityId: unlinkedEntity.id });

  const attached = { entityId: entity.id, obligationId: obligation.id };
  const document = await portal.addDocument(attached);
  const firmOnly = await portal.addDocument({ ...attached, isFirmOnly: true });

  const { id: firmId } = await portal.addFirm('Another Firm');
  const otherAdmin = await portal.addStaff({ firmId, role: 'admin' });
  const otherClient = await portal.addClient({ firmId });
  const otherEntity = await portal.addEntity({ firmId, clientIds: [otherClient.id] });
  const otherObligation = await portal.addObligation({ entityId: otherEntity.id });

  const linkedIds = [linked.id, linked.personalEntityId, entity.id, obligation.id, document.id, firmOnly.id];
  const unlinkedIds = [unlinked.id, unlinked.personalEntityId, unlinkedEntity.id, unlinkedObligation.id];
  const invitedIds = [invited.id, invited.personalEntityId];
  const otherFirmIds = [firmId, otherAdmin.id, otherClient.id, otherEntity.id, otherObligation.id];
  const ownFirmIds = [entity.firmId, accountant.id, ...linkedIds, ...unlinkedIds, ...invitedIds];

  const actors: Record<Actor, { email?: string; foreignIds: string[] }> = {
    nobody: { foreignIds: [...ownFirmIds, ...otherFirmIds] },
    unlinkedClient: { email: unlinked.email, foreignIds: [...linkedIds, ...invitedIds, ...otherFirmIds] },
    linkedClient: {
      email: linked.email,
      foreignIds: [...unlinkedIds, ...invitedIds, ...otherFirmIds, firmOnly.id],
    },
    accountant: { email: accountant.email, foreignIds: otherFirmIds },
    admin: { email: ADMIN_EMAIL, foreignIds: otherFirmIds },
    otherAdmin: { email: otherAdmin.email, foreignIds: ownFirmIds },
  };
  return { portal, actors, accountant, linked, unlinked, invited, entity, obligation, document };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

export type PublicName = {
  [Name in RouteName]: Routes[Name]['roles'] extends 'public' ? Name : never;
}[RouteName];

/** `rightful` is written out, not read from the contract, so that a wrong role there fails here. */
export type GuardedCase<Name extends RouteName> = {
  rightful: readonly Actor[];
  input(world: World, actor: Actor): Promise<Input<Name>> | Input<Name>;
};

/** What opens a public route is the secret in its body, whoever sends it. */
export type PublicCase<Name extends RouteName> = {
  needsEmptyPortal?: true;
  input(portal: TestPortal): Promise<InputOf<Name>> | InputOf<Name>;
  /** The body's fields, with the secret wrong. */
  wrongSecret?: object;
  /** True if the reply rightly names the person whose secret it was. */
  signsIn?: true;
};

export const SIGNED_IN = ACTORS.filter((actor) => actor !== 'nobody');
export const ANY_STAFF = ['accountant', 'admin', 'otherAdmin'] as const;
export const OWN_STAFF = ['accountant', 'admin'] as const;
export const ENTITY_VIEWERS = ['linkedClient', ...OWN_STAFF] as const;

export const nothing = () => ({});
export const ofEntity = ({ entity }: World) => ({ params: { entityId: entity.id } });

/** A case for each of one feature's guarded routes. */
export type CasesFor<Table> = { [Name in Exclude<keyof Table & RouteName, PublicName>]: GuardedCase<Name> };
