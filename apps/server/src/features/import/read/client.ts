import { newEntity } from '@portal/contract';
import {
  type EntityKind,
  type ImportField,
  isFlaggedStatus,
  SERVICES,
  type Service,
  servicesFor,
  type Tidied,
  tidyAccountsOfficeReference,
  tidyCompanyNumber,
  tidyUtr,
  tidyVatNumber,
} from '@portal/domain';
import { fold } from '../../../core/search';
import type { NewEntity } from '../../entities';
import { type Company, kindOf } from '../company';
import type { Cells } from './cells';
import { type Contact, type People, parseEmail, readPeople } from './contacts';
import { type Kind, kindShownBy, readKind } from './kinds';
import { namesAgree } from './names';
import { readServiceFacts, readServices } from './services';
import { readSplitYearEnd, readYearEnd } from './year-ends';

/** What a file says of one client. Batches of these are stored while an import waits. */
export interface Client {
  /** Null and undefined both mean that the file does not say. */
  facts: NewEntity & { services: Service[] };
  /** Where the file lists no services: those that a new client gets. */
  usualServices: Service[];
  /** Set when the row carries the register's status. */
  company: Company | null;
  /** The row is the register's own, and so may overrule what is stored. */
  isFromRegister: boolean;
  dueDates: Company['dueDates'];
  /** A Personal entity's owner is the first. */
  contacts: Contact[];
  accountant: { name: string; email: string | null } | null;
  portalId: string;
  reference: string;
  isKindKnown: boolean;
  /** An earlier row, or for an individual any row, is another client of the same name. */
  isNamesake?: boolean;
}

export interface ClientRow {
  line: number;
  /** Enough to recognise the row by, even when it cannot be loaded. */
  label: { name: string; kind: EntityKind; companyNumber: string | null };
  /** Null when the row is not loaded by itself. `problems` then says why. */
  client: Client | null;
  /** An earlier row carries all that it says, so leaving it out loses nothing. */
  isCopy?: boolean;
  problems: string[];
}

const USUAL_SERVICE: Record<EntityKind, Service | null> = {
  limited_company: 'corporation_tax',
  llp: 'self_assessment',
  partnership: 'self_assessment',
  sole_trader: 'self_assessment',
  personal: 'self_assessment',
  other: null,
};

function readReference(cells: Cells, field: ImportField, tidy: (text: string) => Tidied): string | null {
  const text = cells.text(field);
  if (!text) return null;
  const { value, problem } = tidy(text);
  return value ?? cells.leaveOut(field, problem);
}

/** A UTR has 10 or 13 digits and a VAT number 9 or 12, so no number passes for both. */
function readTaxNumbers(cells: Cells): { utr: string | null; vatNumber: string | null } {
  const either = cells.text('taxNumber');
  const [utr = null, vatNumber = null] = either ? [tidyUtr(either).value, tidyVatNumber(either).value] : [];
  if (either && !utr && !vatNumber) cells.leaveOut('taxNumber', 'That is neither a UTR nor a VAT number.');
  return {
    utr: readReference(cells, 'utr', tidyUtr) ?? utr,
    vatNumber: readReference(cells, 'vatNumber', tidyVatNumber) ?? vatNumber,
  };
}

function readCompanyNumber(cells: Cells): string | null {
  const text = cells.text('companyNumber');
  if (!text && !cells.layout.isExtract) return null;
  const { value, problem } = tidyCompanyNumber(text);
  return value ?? cells.fault('companyNumber', problem);
}

function readStatus(cells: Cells): string | null {
  const status = cells.text('status').replace(/^active\.?$/i, 'Active');
  if (status.length > 80 || /\p{Cc}/u.test(status)) cells.fault('status', 'That is not a status.');
  const registerStatus = status || (cells.layout.isExtract ? 'Unknown' : null);
  if (isFlaggedStatus(registerStatus))
    cells.warnings.push(`Its status at Companies House is “${registerStatus}”.`);
  return registerStatus;
}

function findKind(cells: Cells, name: string, companyNumber: string | null, people: People): Kind | null {
  const written = cells.text('kind');
  if (cells.layout.isExtract) {
    if (!written) cells.warnings.push('CompanyCategory is empty, so no rule gives its deadlines.');
    return kindOf(written);
  }
  const [stated, shown] = [readKind(written), kindShownBy(name, companyNumber)];
  // "Company" covers an LLP and a plc too, and a charity may be a company.
  const isVague = /^(company|charity)$/i.test(written);
  if (stated && !(isVague && shown)) return stated;
  if (written && !stated)
    cells.warnings.push(`${cells.describe('kind')} That type is not known, so check the one chosen.`);
  if (shown) return shown;
  if (!written && fold(name) === fold(people.main.name)) return { kind: 'personal', isPublic: false };
  if (!written) cells.warnings.push('Nothing shows its type, so it is “Other organisation”.');
  return null;
}

function readAccountant(cells: Cells): Client['accountant'] {
  const [name, address] = [cells.text('accountant'), cells.text('accountantEmail')];
  const email = (address || name.includes('@') ? parseEmail(address || name) : null) ?? null;
  if (address && !email) cells.leaveOut('accountantEmail', 'That is not an e-mail address.');
  const shown =
    name
      .replace(/\s*<.*>$/, '')
      .replace(/\p{Cc}/gu, '')
      .slice(0, 160) || email;
  return shown ? { name: shown, email } : null;
}

/** Personal tax needs an owner who can sign in, and has no VAT or payroll. Anyone else is kept as a sole trader. */
function settleIndividual(cells: Cells, client: Client, { main, withoutEmail }: People): void {
  const { facts, contacts, usualServices } = client;
  if (facts.kind !== 'personal' && facts.kind !== 'sole_trader') return;
  facts.utr ??= main.utr;
  if (contacts[0]) contacts[0].utr = null;
  if (facts.kind === 'sole_trader') return;

  const isTrading = [...facts.services, ...usualServices].some(
    (service) => servicesFor('sole_trader').includes(service) && !servicesFor('personal').includes(service),
  );
  // A later contact's address is not theirs.
  if (main.name && withoutEmail[0] === main.name) contacts.length = 0;
  if (main.hasBadEmail) cells.fault('email', 'Personal tax needs its owner’s address.');
  else if (isTrading || facts.vatNumber || contacts.length === 0) facts.kind = 'sole_trader';
  else if (contacts[0] && !namesAgree(facts.name, contacts[0].name)) {
    facts.kind = 'sole_trader';
    for (const { name } of contacts.splice(0)) {
      cells.warnings.push(
        `Personal tax is not shared, so ${name} was not added. If that is the same person, use one name for both.`,
      );
    }
  } else {
    facts.name = contacts[0]?.name ?? facts.name;
    for (const { name } of contacts.splice(1))
      cells.warnings.push(`Personal tax is not shared, so ${name} was not added.`);
  }
  if (contacts.length === 0)
    cells.warnings.push('With no e-mail address, they are kept as a sole trader with no contact.');
}

export function readClient(line: number, cells: Cells): ClientRow {
  const { isExtract, columns } = cells.layout;
  const people = readPeople(cells);
  const name = cells.text('name') || (isExtract ? '' : people.main.name);
  const nameProblem = newEntity.shape.name.safeParse(name).error?.issues[0];
  if (nameProblem) cells.fault('name', name || isExtract ? nameProblem.message : 'Enter the client’s name.');

  const companyNumber = readCompanyNumber(cells);
  const registerStatus = readStatus(cells);
  const found = findKind(cells, name, companyNumber, people);
  const { kind, isPublic } = found ?? { kind: 'other', isPublic: false };
  const isOnePerson = kind === 'personal' || kind === 'sole_trader';
  if (name && !cells.text('name') && (companyNumber || !isOnePerson))
    cells.fault('name', 'Enter the name of the business.');
  // Numbers are issued in order, so a low one shows that a two-digit year is not of this century.
  const isOldNumber = /^(00|SC0[0-4])/.test(companyNumber ?? '');
  const filing = {
    name,
    kind,
    isPublic,
    companyNumber,
    registerStatus,
    yearEnd: readYearEnd(cells, 'yearEnd') ?? readSplitYearEnd(cells),
    incorporatedOn: cells.pastDate('incorporatedOn', isOldNumber ? '1999-12-31' : cells.today),
    lastAccountsTo: cells.pastDate('lastAccountsTo'),
    lastConfirmationOn: cells.pastDate('lastConfirmationOn'),
  };
  const dueDates = {
    annual_accounts: cells.date('accountsDue'),
    confirmation_statement: cells.date('confirmationDue'),
  };

  const stated = readServices(cells);
  const references = {
    ...readTaxNumbers(cells),
    accountsOfficeReference: readReference(cells, 'accountsOfficeReference', tidyAccountsOfficeReference),
  };
  const serviceFacts = readServiceFacts(cells, stated);
  const isEmployer = cells.text('payeReference') || references.accountsOfficeReference || serviceFacts.payday;
  const usual = [USUAL_SERVICE[kind], references.vatNumber && 'vat', isEmployer && 'payroll'];
  const isListed = isExtract || columns.has('services');

  const client: Client = {
    facts: {
      ...filing,
      ...references,
      ...serviceFacts,
      services: SERVICES.filter((service) => stated.on.includes(service)),
    },
    usualServices: isListed
      ? []
      : SERVICES.filter((service) => usual.includes(service) && !stated.off.includes(service)),
    company:
      registerStatus && companyNumber && kind !== 'personal'
        ? { ...filing, kind, companyNumber, registerStatus, dueDates }
        : null,
    isFromRegister: isExtract,
    dueDates,
    contacts: people.contacts.map((contact, index) => ({
      ...contact,
      name: contact.name || (isOnePerson && index === 0 ? name : contact.email.replace(/@.*/, '')),
    })),
    accountant: readAccountant(cells),
    portalId: cells.text('portalId').toLowerCase(),
    reference: cells.text('reference'),
    isKindKnown: found !== null,
  };
  settleIndividual(cells, client, people);
  for (const person of people.withoutEmail) {
    if (kind !== 'personal' || person !== people.main.name)
      cells.warnings.push(`${person} has no e-mail address, so was not added.`);
  }

  const label = { name, kind: client.facts.kind, companyNumber };
  if (cells.faults.length > 0) return { line, label, client: null, problems: cells.faults };
  return { line, label, client, problems: cells.warnings };
}
