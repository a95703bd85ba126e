import type { ImportCounts, ImportPreview, ImportRow } from '@portal/contract';
import {
  type CalendarDate,
  DEADLINE_RULES,
  type ObligationRule,
  type ObligationType,
  SERVICE_RULES,
} from '@portal/domain';
import type { Plan } from './plan';

export interface OpenDeadline {
  rule: ObligationRule | null;
  type: ObligationType;
  dueDate: CalendarDate;
}

export const NO_COUNTS: ImportCounts = {
  added: 0,
  updated: 0,
  unchanged: 0,
  failed: 0,
  toCheck: 0,
  people: 0,
};

export function addCounts(before: ImportCounts, plans: readonly Plan[]): ImportCounts {
  const counts = { ...before };
  for (const { outcome, problems, newPeople } of plans) {
    if (outcome !== 'repeated' && outcome !== 'checked') counts[outcome] += 1;
    if (outcome !== 'failed' && problems.length > 0) counts.toCheck += 1;
    counts.people += newPeople.length;
  }
  return counts;
}

/** A Companies House series is named by its type. Any other also says its rule, since one type has several. */
function firstOfEachSeries(open: readonly OpenDeadline[]): ImportRow['deadlines'] {
  const soonestFirst = open.toSorted((one, other) => Number(one.dueDate > other.dueDate) - 0.5);
  return [...DEADLINE_RULES, ...SERVICE_RULES].flatMap((rule) => {
    const first = soonestFirst.find((deadline) => deadline.rule === rule);
    if (!first) return [];
    const isFiling = DEADLINE_RULES.some((filing) => filing === rule);
    return { type: first.type, dueDate: first.dueDate, ...(!isFiling && { rule }) };
  });
}

export function reportRow(
  { row, outcome, facts, contacts, problems }: Plan,
  open: readonly OpenDeadline[],
): ImportRow {
  const {
    name,
    kind,
    companyNumber,
    utr = null,
    vatNumber = null,
    registerStatus = null,
  } = { ...row.label, ...facts };
  return {
    line: row.line,
    outcome,
    entity: { name, kind, companyNumber, utr, vatNumber, registerStatus },
    contacts: contacts.map(({ name, email }) => ({ name, email })),
    deadlines: firstOfEachSeries(open),
    problems,
  };
}

/** What a whole file did, or would do. */
export class Report {
  counts = NO_COUNTS;
  readonly #rows: ImportRow[] = [];
  readonly #accountants = new Map<string, ImportPreview['unknownAccountants'][number]>();

  add<Planned extends Plan>(
    plans: readonly Planned[],
    deadlinesOf: (plan: Planned) => readonly OpenDeadline[],
  ): void {
    this.counts = addCounts(this.counts, plans);
    for (const plan of plans) {
      this.#rows.push(reportRow(plan, deadlinesOf(plan)));
      const accountant = plan.isAccountantUnknown && plan.row.client?.accountant;
      if (!accountant) continue;
      const { name, email } = accountant;
      const clientCount = (this.#accountants.get(name)?.clientCount ?? 0) + 1;
      this.#accountants.set(name, { name, hasEmail: email !== null, clientCount });
    }
  }

  get rows(): ImportRow[] {
    return this.#rows.toSorted((one, other) => one.line - other.line);
  }

  get unknownAccountants(): ImportPreview['unknownAccountants'] {
    return [...this.#accountants.values()].sort((one, other) => other.clientCount - one.clientCount);
  }
}
