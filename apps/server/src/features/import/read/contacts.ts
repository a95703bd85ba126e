import { personDetails } from '@portal/contract';
import { tidyUtr } from '@portal/domain';
import { type Cells, NO_VALUE } from './cells';
import { mayBeSamePerson } from './names';

export interface Contact {
  name: string;
  email: string;
  /** For their Personal entity. */
  utr?: string | null;
}

export interface People {
  /** Whoever the row names first, with or without an address. */
  main: { name: string; utr: string | null; hasBadEmail: boolean };
  contacts: Contact[];
  withoutEmail: string[];
}

/** Takes "Jo Bloggs <jo@example.com>" and "mailto:jo@example.com" too. */
export function parseEmail(text: string): string | undefined {
  const bare = /<([^<>]*)>$/.exec(text)?.[1] ?? text;
  return personDetails.shape.email.safeParse(bare.replace(/^\s*mailto:/i, '')).data;
}

/** A contact with no name is left with an empty one. */
export function readPeople(cells: Cells): People {
  const people: People = {
    main: { name: '', utr: null, hasBadEmail: false },
    contacts: [],
    withoutEmail: [],
  };
  const text = (column: number | undefined, isName = false): string => {
    const cell = cells.at(column, isName);
    // Na and Nat are names.
    return NO_VALUE.test(cell) && !(isName && /^Na[nt]?$/.test(cell)) ? '' : cell;
  };

  /** A column that follows two people's names, with none of its kind for the second, could be either's. */
  function ownText(index: number, field: 'email' | 'personalUtr', name: string): string {
    const [own, next] = cells.layout.contacts.slice(index);
    const cell = text(own?.[field]);
    const isShared = next?.[field] === undefined && (next?.contactName ?? Infinity) < (own?.[field] ?? 0);
    const rival = isShared && text(next?.contactName, true);
    if (!cell || !name || !rival || mayBeSamePerson(name, rival)) return cell;
    cells.leaveOut(
      field,
      `It could be ${name}’s or ${rival}’s. Move its column to just after its owner’s name.`,
      own?.[field],
    );
    return '';
  }

  for (const [index, columns] of cells.layout.contacts.entries()) {
    const name =
      text(columns.contactName, true) ||
      `${text(columns.firstName, true)} ${text(columns.lastName, true)}`.trim();
    const nameProblem = name && personDetails.shape.name.safeParse(name).error?.issues[0]?.message;
    if (nameProblem) cells.fault('contactName', nameProblem, columns.contactName ?? columns.firstName);

    const typedUtr = ownText(index, 'personalUtr', name);
    const tidied = typedUtr ? tidyUtr(typedUtr) : null;
    const utr =
      tidied && (tidied.value ?? cells.leaveOut('personalUtr', tidied.problem, columns.personalUtr));

    const cell = ownText(index, 'email', name);
    const whole = cell.split('@').length === 2 ? parseEmail(cell) : undefined;
    const emails = whole
      ? [whole]
      : cell
          .split(/[;,]| \/ /)
          .filter((part) => part.trim())
          .map((part) => parseEmail(part.trim()));
    const hasBadEmail = emails.includes(undefined);
    if (hasBadEmail) cells.leaveOut('email', 'That is not an e-mail address.', columns.email);
    if (index === 0) people.main = { name, utr, hasBadEmail };
    if (name && emails.length === 0) people.withoutEmail.push(name);

    for (const [place, email] of (hasBadEmail ? [] : emails).entries()) {
      if (!email) continue;
      if (!people.contacts.some((contact) => contact.email === email)) {
        people.contacts.push(place === 0 ? { name, email, utr } : { name: '', email });
      }
    }
  }
  return people;
}
