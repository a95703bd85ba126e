import { SERVICES } from '@portal/domain';
import { fold } from '../../../core/search';
import type { Client, ClientRow } from './client';

type ReadRow = ClientRow & { client: Client };
type Identity = Pick<Client['facts'], 'companyNumber' | 'utr'>;

/** "Acme Limited" and "ACME LTD." are one name. */
export function nameKey(name: string): string {
  return fold(name).replace(/\b(limited|ltd)\.?$/, 'ltd');
}

export function haveOtherNumbers(one: Identity, other: Identity): boolean {
  return (['companyNumber', 'utr'] as const).some(
    (fact) => one[fact] && other[fact] && one[fact] !== other[fact],
  );
}

/** What can belong to only one client, each with the words for it. */
function identifiers({ facts, portalId, contacts }: Client): string[] {
  const found =
    facts.kind === 'personal'
      ? [`The address ${contacts[0]?.email}`]
      : [facts.companyNumber && `Company number ${facts.companyNumber}`, facts.utr && `The UTR ${facts.utr}`];
  return [portalId && `Portal ID ${portalId}`, ...found]
    .filter((text) => typeof text === 'string')
    .filter(Boolean);
}

/** Two people can share a name, and taking them for one would show each the other's affairs. */
function areNamesakes(first: Client, later: Client): boolean {
  const differ = (one: string, other: string): boolean => Boolean(one && other && one !== other);
  if (haveOtherNumbers(first.facts, later.facts) || differ(first.portalId, later.portalId)) return true;
  if (first.isKindKnown && later.isKindKnown && first.facts.kind !== later.facts.kind) return true;
  if (later.facts.kind === 'limited_company' || later.facts.kind === 'llp') return false;
  if (later.contacts.some(({ email }) => first.contacts.some((known) => known.email === email))) return false;
  if (later.reference && first.reference) return later.reference !== first.reference;
  const mayBeOnePerson = later.facts.kind === 'sole_trader' || !later.isKindKnown;
  const hasOnlyUtr = ({ facts, contacts }: Client): boolean => Boolean(facts.utr) && contacts.length === 0;
  const hasOnlyContact = ({ facts, contacts }: Client): boolean => !facts.utr && contacts.length > 0;
  const both = [first, later];
  return (
    mayBeOnePerson &&
    (both.every(({ contacts }) => contacts.length > 0) ||
      (both.some(hasOnlyUtr) && both.some(hasOnlyContact)))
  );
}

function disagree(first: Client, later: Client): boolean {
  if (later.isFromRegister) return JSON.stringify(first.company) !== JSON.stringify(later.company);
  const said = ({
    facts: { services: _, name, kind, isPublic, ...facts },
    ...client
  }: Client): Record<string, unknown> => ({
    ...facts,
    ...client.dueDates,
    name: nameKey(name),
    kind: client.isKindKnown ? `${kind} ${isPublic}` : null,
    accountant: client.accountant && fold(client.accountant.name),
  });
  const [one, other] = [said(first), said(later)];
  return Object.keys(one).some((fact) => one[fact] && other[fact] && one[fact] !== other[fact]);
}

/** Returns whether the later row added anything. */
function absorb(first: Client, later: Client): boolean {
  const before = JSON.stringify(first);
  const blanks = Object.entries(later.facts).filter(([fact]) => !first.facts[fact as keyof Client['facts']]);
  Object.assign(first.facts, Object.fromEntries(blanks));
  if (!first.isKindKnown && later.isKindKnown) Object.assign(first.facts, { kind: later.facts.kind });
  first.facts.services = SERVICES.filter((name) =>
    [first, later].some(({ facts }) => facts.services.includes(name)),
  );
  first.usualServices = SERVICES.filter((name) =>
    [first, later].some(({ usualServices }) => usualServices.includes(name)),
  );
  first.dueDates.annual_accounts ??= later.dueDates.annual_accounts;
  first.dueDates.confirmation_statement ??= later.dueDates.confirmation_statement;
  first.accountant ??= later.accountant;
  first.contacts.push(
    ...later.contacts.filter(({ email }) => !first.contacts.some((known) => known.email === email)),
  );
  return JSON.stringify(first) !== before;
}

const MAX_CONTACTS = 50;

/** Gathers the rows of one client into the first of them. A repeat that says something else is not loaded. */
export class Repeats {
  readonly #byIdentifier = new Map<string, ReadRow>();
  readonly #byName = new Map<string, ReadRow[]>();

  add(row: ClientRow): ClientRow {
    const { client } = row;
    if (!client) return row;
    this.#partSharedAddress(row, client);
    const unused = (problem: string): ClientRow => ({
      ...row,
      client: null,
      isCopy: false,
      problems: [problem],
    });
    if (client.contacts.length > MAX_CONTACTS)
      return unused(`A client can have ${MAX_CONTACTS} contacts at most.`);
    const name = nameKey(client.facts.name);
    const isPersonal = client.facts.kind === 'personal';
    const sameName = isPersonal || client.isFromRegister ? [] : (this.#byName.get(name) ?? []);

    const shared = identifiers(client).find((text) => {
      const holder = this.#byIdentifier.get(text)?.client.portalId;
      return (
        holder !== undefined &&
        !(holder && client.portalId && holder !== client.portalId && text.startsWith('The UTR'))
      );
    });
    const first = shared
      ? this.#byIdentifier.get(shared)
      : sameName.find((other) => !areNamesakes(other.client, client));
    if (!first) {
      client.isNamesake = sameName.length > 0;
      if (sameName[0] && identifiers(client).length === 0 && client.contacts.length === 0) {
        return unused(
          `Line ${sameName[0].line} is another client of this name. Give this one a UTR or an e-mail address.`,
        );
      }
      const alike = sameName.find((other) => !haveOtherNumbers(other.client.facts, client.facts));
      if (alike)
        row.problems.push(
          `Line ${alike.line} has this name and different details, so they are taken for two clients.`,
        );
      if (!isPersonal) this.#byName.set(name, [...sameName.slice(0, 50), { ...row, client }]);
      this.#remember({ ...row, client });
      return row;
    }

    const isTaken = identifiers(client).some(
      (text) => (this.#byIdentifier.get(text) ?? first).line !== first.line,
    );
    if (isTaken || disagree(first.client, client)) {
      return unused(
        `${shared ?? 'This client'} is also on line ${first.line}, with different details. That line was used.`,
      );
    }
    if (first.client.contacts.length >= MAX_CONTACTS)
      return unused(`A client can have ${MAX_CONTACTS} contacts at most.`);
    const hasAdded = absorb(first.client, client);
    this.#remember(first);
    const problems = hasAdded
      ? row.problems.filter((text) => !first.problems.includes(text))
      : [`This row repeats line ${first.line}.`];
    return { ...row, client: null, isCopy: true, problems };
  }

  /** Call once every row is in, since an individual's namesake may come after them. */
  markNamesakesOfIndividuals(rows: readonly ClientRow[]): void {
    for (const { client } of rows) {
      if (client?.facts.kind === 'personal') client.isNamesake = this.#byName.has(nameKey(client.facts.name));
    }
  }

  /** A couple may share an address, but one sign-in has only one person's tax. */
  #partSharedAddress(row: ClientRow, client: Client): void {
    const [owner] = client.contacts;
    const first = client.facts.kind === 'personal' && this.#byIdentifier.get(`The address ${owner?.email}`);
    if (!first || nameKey(first.client.facts.name) === nameKey(client.facts.name)) return;
    if (client.facts.utr && client.facts.utr === first.client.facts.utr) return;
    client.facts.kind = 'sole_trader';
    row.label.kind = 'sole_trader';
    client.contacts = [];
    row.problems.push(
      `Their e-mail address is already on line ${first.line}, so they are kept as a sole trader with no contact.`,
    );
  }

  #remember(row: ReadRow): void {
    for (const text of identifiers(row.client)) this.#byIdentifier.set(text, row);
  }
}
