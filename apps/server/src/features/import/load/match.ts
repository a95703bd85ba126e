import { isStaff } from '@portal/domain';
import { fold } from '../../../core/search';
import type { Client } from '../read/client';
import { isSameBusinessName, mayBeSamePerson } from '../read/names';
import { haveOtherNumbers, nameKey } from '../read/repeats';
import type { Directory, KnownEntity, KnownPerson } from './directory';

/** With neither, the client is new. */
export interface Match {
  entity?: KnownEntity;
  /** Why the row cannot be loaded. */
  refusal?: string;
  warning?: string;
}

function hasContactOf({ people }: Directory, { clientIds }: KnownEntity, { contacts }: Client): boolean {
  return contacts.some(({ email }) => clientIds.includes(people.get(email)?.id ?? ''));
}

/** No two registered companies share a name, but two pubs may. */
function tradesApart({ facts: known }: KnownEntity, { facts }: Client): boolean {
  if (known.kind === 'limited_company' || known.kind === 'llp') return false;
  return Boolean(known.vatNumber && facts.vatNumber && known.vatNumber !== facts.vatNumber);
}

function matchByName(directory: Directory, client: Client): Match {
  const { facts, contacts } = client;
  const name = nameKey(facts.name);
  const namesakes = directory.entities.filter((known) => known.nameKey === name && !known.row.ownerId);
  const possible = namesakes.filter(
    (known) =>
      !haveOtherNumbers(known.facts, facts) &&
      (!client.isKindKnown || !client.isNamesake || known.facts.kind === facts.kind),
  );
  const sharing = possible.filter((known) => hasContactOf(directory, known, client));
  // Two people can share a name, and taking them for one would show each the other's affairs.
  const mayBeStranger = (known: KnownEntity): boolean =>
    (known.facts.kind === 'sole_trader' && known.clientIds.length > 0 && contacts.length > 0) ||
    tradesApart(known, client);
  const others = client.isNamesake ? [] : possible.filter((known) => !mayBeStranger(known));
  const likely = sharing.length > 0 ? sharing : others;
  const isAsBare = ({ facts: known, clientIds }: KnownEntity): boolean =>
    known.utr === facts.utr &&
    known.companyNumber === facts.companyNumber &&
    (clientIds.length === 0 || sharing.length > 0);
  const [entity, rival] = likely.length > 1 ? likely.filter(isAsBare) : likely;

  if (likely.length > 1 && (!entity || rival)) {
    return {
      refusal:
        'Several clients already have this name. Give the row a company number, a UTR or a contact’s address.',
    };
  }
  const isByNameAlone = entity?.facts.utr && !facts.utr && contacts.length > 0 && sharing.length === 0;
  if (isByNameAlone && entity.facts.kind === 'sole_trader') {
    const warning = `This is taken to be your client ${entity.row.name}, by name alone. If it is someone else, give the row their UTR.`;
    return { entity, warning };
  }
  if (entity || client.isNamesake || possible.length === 0) return { entity };
  return { warning: 'Another client has this name and different details, so this one is added separately.' };
}

function matchIndividual(directory: Directory, client: Client): Match {
  const { facts, contacts } = client;
  const person = directory.people.get(contacts[0]?.email ?? '');
  if (person && (person.isUnavailable || isStaff(person.role))) {
    return { refusal: `${person.email} belongs to a member of staff or to someone who has left.` };
  }
  const personal = person && directory.entities.find(({ row }) => row.ownerId === person.id);
  const hasSameUtr = facts.utr && facts.utr === personal?.facts.utr;
  if (person && !hasSameUtr && !mayBeSamePerson(person.name, facts.name)) {
    return {
      refusal: `${person.email} is the address of ${person.name}. If that is the same person, use that name.`,
    };
  }
  const holder = directory.entities.find(
    (known) => known.row.ownerId && facts.utr && known.facts.utr === facts.utr,
  );
  if (holder && !hasSameUtr)
    return { refusal: `${holder.row.name} already has this UTR, under another e-mail address.` };

  // An earlier import may have kept them as a sole trader, for want of an address.
  if (client.portalId || client.isNamesake || personal?.facts.services.length) return { entity: personal };
  const { entity, warning } = matchByName(directory, client);
  const isStandIn = entity?.facts.kind === 'sole_trader' && entity.facts.services.includes('self_assessment');
  return isStandIn ? { entity, warning } : { entity: personal };
}

/** A mistyped or copied number must not hand one client's affairs to another's contact. */
function confirmByName(
  { people }: Directory,
  entity: KnownEntity,
  { facts, contacts }: Client,
  matchedBy: string,
): Match {
  const isRenamed =
    contacts.length > 0 &&
    contacts.every(({ email }) => entity.clientIds.includes(people.get(email)?.id ?? ''));
  if (isRenamed || isSameBusinessName(entity.row.name, facts.name)) return { entity };
  return {
    refusal: `${entity.row.name} already has this ${matchedBy}. If that is the same client, use that name.`,
  };
}

/** By our own id, then company number, then UTR, then name. The register's rows go by number alone. */
export function matchClient(directory: Directory, client: Client): Match {
  const { facts } = client;
  if (facts.kind === 'personal') return matchIndividual(directory, client);
  const businesses = directory.entities.filter(({ row }) => !row.ownerId);
  const byNumber = businesses.find(
    (known) => facts.companyNumber && known.facts.companyNumber === facts.companyNumber,
  );
  if (client.isFromRegister) return { entity: byNumber };

  const byId = businesses.find(({ row }) => row.id === client.portalId);
  if (byId && byNumber && byId !== byNumber)
    return { refusal: `${byNumber.row.name} already has this company number.` };
  if (byId) return confirmByName(directory, byId, client, 'Portal ID');
  if (byNumber) return confirmByName(directory, byNumber, client, 'company number');

  const byUtr = businesses.filter((known) => facts.utr && known.facts.utr === facts.utr);
  const entity = byUtr.find((known) => known.nameKey === nameKey(facts.name));
  if (entity && !haveOtherNumbers(entity.facts, facts)) return { entity };
  // A UTR copied down a column by mistake must not hand one client's affairs to another's contact.
  if (byUtr[0] && !client.portalId) {
    const renamed = byUtr.find(
      (known) => hasContactOf(directory, known, client) && !haveOtherNumbers(known.facts, facts),
    );
    return renamed ? { entity: renamed } : { refusal: `${byUtr[0].row.name} already has this UTR.` };
  }
  return matchByName(directory, client);
}

/** By the admin's own choice, then address, then a name or first name that only one member of staff has. */
export function matchAccountant(
  { people }: Directory,
  { name, email }: NonNullable<Client['accountant']>,
  chosenId: string | undefined,
): KnownPerson | undefined {
  const staff = [...people.values()].filter(({ role, isUnavailable }) => isStaff(role) && !isUnavailable);
  if (chosenId) return staff.find(({ id }) => id === chosenId);
  if (email) return staff.find((person) => person.email === email);
  const exact = staff.filter((person) => fold(person.name) === fold(name));
  const found = exact.length > 0 ? exact : staff.filter((person) => mayBeSamePerson(person.name, name));
  return found.length === 1 ? found[0] : undefined;
}
