import type { ImportChoices, ImportRow } from '@portal/contract';
import {
  ENTITY_KIND_NAMES,
  type EntityKind,
  isStaff,
  type Role,
  SERVICE_NAMES,
  SERVICES,
  type Service,
  serviceGaps,
  servicesFor,
} from '@portal/domain';
import { orderedId } from '../../../db/ordered-id';
import { type EntityFacts, NOTHING_KNOWN } from '../../entities';
import { registerReadingOf } from '../../obligations';
import { mergeCompany } from '../merge';
import type { Client, ClientRow } from '../read/client';
import type { Contact } from '../read/contacts';
import { mayBeSamePerson } from '../read/names';
import { nameKey } from '../read/repeats';
import type { Directory, KnownEntity, KnownPerson } from './directory';
import { fillIn } from './fill-in';
import { matchAccountant, matchClient } from './match';

export type StaffChoices = Omit<ImportChoices, 'columns'>;
export type NewPerson = KnownPerson & Pick<Contact, 'utr'>;

/** What loading one row will do. The preview shows it, and the import carries it out. */
export interface Plan {
  row: ClientRow;
  outcome: ImportRow['outcome'];
  problems: string[];
  /** As they will be afterwards. Null for a row that is not loaded. */
  facts: EntityFacts | null;
  known?: KnownEntity;
  /** To the known entity. */
  changes: Partial<EntityFacts>;
  newPeople: NewPerson[];
  /** The row's contacts who will see the entity, and those of them who do not yet. */
  contacts: KnownPerson[];
  linkIds: string[];
  /** For contacts who were known before this row, and whose Personal entity lacks one. */
  personalUtrs: { ownerId: string; utr: string }[];
  accountantId: string | null;
  isAccountantUnknown: boolean;
}

/** Plans a batch. People whom it plans to add join the directory, so that later rows find them. */
export class Planner {
  readonly #linesByEntity = new Map<KnownEntity, number>();
  readonly #utrsByPerson = new Map<string, string>();

  constructor(
    private readonly directory: Directory,
    private readonly choices: StaffChoices,
  ) {}

  plan(row: ClientRow): Plan {
    const { client } = row;
    const plan: Plan = {
      row,
      outcome: row.isCopy ? 'repeated' : 'failed',
      problems: [...row.problems],
      facts: null,
      changes: {},
      newPeople: [],
      contacts: [],
      linkIds: [],
      personalUtrs: [],
      accountantId: null,
      isAccountantUnknown: false,
    };
    if (!client) return plan;

    const { entity: known, refusal, warning } = matchClient(this.directory, client);
    const earlierLine = known && this.#linesByEntity.get(known);
    if (refusal) return { ...plan, problems: [refusal] };
    if (earlierLine)
      return { ...plan, problems: [`This is ${known.row.name}, which is also on line ${earlierLine}.`] };
    if (warning) plan.problems.push(warning);
    if (known) this.#linesByEntity.set(known, row.line);
    plan.known = known;

    if (known?.row.endedOn && !client.isFromRegister) {
      const problems = ['The engagement with this client has ended, so nothing was changed.'];
      return { ...plan, outcome: 'unchanged', facts: known.facts, problems };
    }
    if (!known?.row.endedOn) {
      this.#planContacts(plan, client);
      this.#planAccountant(plan, client);
    }
    const facts = known ? planChanges(plan, client, known) : planNew(plan, client);
    if (!client.isFromRegister) plan.problems.push(...serviceGaps(facts).map(({ message }) => message));
    return { ...plan, facts };
  }

  #add(plan: Plan, contact: Contact, role: Role): KnownPerson {
    const person = { ...contact, id: orderedId(), role, isUnavailable: false };
    this.directory.people.set(person.email, person);
    plan.newPeople.push(person);
    return person;
  }

  #planContacts(plan: Plan, client: Client): void {
    for (const contact of client.contacts) {
      const person = this.directory.people.get(contact.email) ?? this.#add(plan, contact, 'client');
      const isLinked = plan.known?.clientIds.includes(person.id);
      if (person.isUnavailable || isStaff(person.role)) {
        plan.problems.push(
          `${person.email} belongs to a member of staff or to someone who has left, so was not linked.`,
        );
      } else if (!isLinked && plan.known?.unlinkedIds.includes(person.id)) {
        plan.problems.push(
          `An admin unlinked ${person.name} from this client, so they were not linked again.`,
        );
      } else {
        plan.contacts.push(person);
        this.#planPersonalUtr(plan, client, person, contact);
        if (isLinked) continue;
        plan.linkIds.push(person.id);
        if (!mayBeSamePerson(person.name, contact.name) && !contact.email.startsWith(`${contact.name}@`)) {
          plan.problems.push(
            `${person.email} is the address of ${person.name}, who is linked in place of ${contact.name}.`,
          );
        }
      }
    }
  }

  #planPersonalUtr(plan: Plan, { facts }: Client, person: KnownPerson, contact: Contact): void {
    const isOwnRow = facts.kind === 'personal';
    const utr = isOwnRow ? facts.utr : contact.utr;
    if (!utr || !mayBeSamePerson(person.name, contact.name)) return;
    const personal = this.directory.entities.find(({ row }) => row.ownerId === person.id);
    const held = personal?.facts.utr ?? this.#utrsByPerson.get(person.id);
    this.#utrsByPerson.set(person.id, held ?? utr);
    if (isOwnRow || held === utr || plan.newPeople.includes(person)) return;
    if (held) plan.problems.push(`${person.name} already has another Personal UTR, which was kept.`);
    else plan.personalUtrs.push({ ownerId: person.id, utr });
  }

  #planAccountant(plan: Plan, { accountant }: Client): void {
    if (!accountant) return;
    const { name, email } = accountant;
    const assignedId = plan.known?.row.accountantId;
    const chosenId = this.choices.accountants?.find(([, written]) => written === name)?.[0];
    let person = matchAccountant(this.directory, accountant, chosenId);
    if (assignedId) {
      if (person && person.id !== assignedId)
        plan.problems.push('It already has another accountant, who was kept.');
      return;
    }
    if (!person && email && this.choices.addStaff && !this.directory.people.has(email)) {
      person = this.#add(plan, { name: name.replace(/@.*/, ''), email }, 'accountant');
    }
    plan.accountantId = person?.id ?? null;
    plan.isAccountantUnknown = !person;
  }
}

function allowedServices(plan: Plan, kind: EntityKind, stated: Service[], usual: Service[]): Service[] {
  const allowed = servicesFor(kind);
  for (const service of stated.filter((name) => !allowed.includes(name))) {
    plan.problems.push(
      `${SERVICE_NAMES[service]} does not apply to the type “${ENTITY_KIND_NAMES[kind]}”. It was left out.`,
    );
  }
  return SERVICES.filter((service) => allowed.includes(service) && [...stated, ...usual].includes(service));
}

function planNew(plan: Plan, { facts, usualServices }: Client): EntityFacts {
  plan.outcome = 'added';
  const { name, kind, utr = null } = facts;
  const said =
    kind === 'personal' ? { utr } : Object.fromEntries(Object.entries(facts).filter(([, value]) => value));
  return {
    ...NOTHING_KNOWN,
    ...said,
    name,
    kind,
    services: allowedServices(plan, kind, facts.services, usualServices),
  };
}

function planChanges(plan: Plan, client: Client, { row, facts: stored }: KnownEntity): EntityFacts {
  const last = registerReadingOf(row);
  const merge = client.isFromRegister && client.company ? mergeCompany(stored, client.company, last) : null;
  // A company that came from the register, or a director's Personal entity, has been given no services yet.
  const usual = stored.services.length === 0 ? client.usualServices : [];
  const services = allowedServices(plan, stored.kind, client.facts.services, usual);
  const fromRegister = {
    yearEnd: null,
    incorporatedOn: null,
    lastAccountsTo: null,
    lastConfirmationOn: null,
  };
  const { changes, disputed } = fillIn(stored, { ...client.facts, ...(merge && fromRegister) }, services);

  if (merge) plan.problems.push(...merge.problems);
  else if (stored.kind !== 'personal' && client.facts.kind !== 'personal') {
    if (nameKey(stored.name) !== nameKey(client.facts.name)) disputed.unshift(`Name (“${stored.name}”)`);
    if (client.isKindKnown && stored.kind !== client.facts.kind) disputed.push('Client type');
  }
  if (disputed.length > 0)
    plan.problems.push(`The portal keeps its own, which differs from the file: ${disputed.join(', ')}.`);

  const facts = { ...stored, ...merge?.changes, ...changes };
  const hasNewDates =
    merge && !merge.isOlder && JSON.stringify(last?.dueDates) !== JSON.stringify(client.dueDates);
  const hasNewFacts =
    Object.keys({ ...merge?.changes, ...changes }).length > 0 || plan.personalUtrs.length > 0;
  plan.changes = changes;
  plan.outcome =
    hasNewFacts || hasNewDates || plan.linkIds.length > 0 || plan.accountantId ? 'updated' : 'unchanged';
  return facts;
}
