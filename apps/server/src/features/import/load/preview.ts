import { type CalendarDate, firstDeadlines, isStaff } from '@portal/domain';
import { BANK_HOLIDAYS } from '../../../core/bank-holidays';
import { giveWay } from '../../../core/slices';
import type { Client, ClientRow } from '../read/client';
import type { Directory, KnownPerson } from './directory';
import { inBatches } from './load-batch';
import { Planner, type StaffChoices } from './plan';
import { Report } from './report';

/** What loading the rows would do, with nothing written. `lookUp` gives the firm's records for a batch. */
export async function previewRows(
  rows: readonly ClientRow[],
  choices: StaffChoices,
  today: CalendarDate,
  lookUp: (clients: readonly Client[]) => Promise<Directory>,
): Promise<Report> {
  const report = new Report();
  const plannedClients = new Map<string, KnownPerson>();
  const plannedStaff: KnownPerson[] = [];
  for (const batch of inBatches(rows)) {
    const clients = batch.flatMap(({ client }) => client ?? []);
    const directory = await lookUp(clients);
    const named = clients.flatMap(({ contacts }) =>
      contacts.flatMap(({ email }) => plannedClients.get(email) ?? []),
    );
    for (const person of [...plannedStaff, ...named]) directory.people.set(person.email, person);

    const planner = new Planner(directory, choices);
    const plans = batch.map((row) => planner.plan(row));
    for (const person of plans.flatMap(({ newPeople }) => newPeople)) {
      if (isStaff(person.role)) plannedStaff.push(person);
      else plannedClients.set(person.email, person);
    }
    report.add(plans, ({ facts, known, row }) =>
      facts && !known
        ? firstDeadlines(facts, today, { registerDueDates: row.client?.dueDates, holidays: BANK_HOLIDAYS })
        : [],
    );
    await giveWay();
  }
  return report;
}
