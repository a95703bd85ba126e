import {
  type CalendarDate,
  DEADLINE_RULES,
  type DeadlineRule,
  type EntityKind,
  nextDeadline,
} from '@portal/domain';
import type { ExtractRow } from './company';
import type { Extract } from './extract';

export type Outcome = 'added' | 'updated' | 'unchanged' | 'checked' | 'repeated' | 'failed';

export interface ReportRow {
  line: number;
  outcome: Outcome;
  entity: {
    name: string;
    kind: EntityKind;
    companyNumber: string | null;
    utr: string | null;
    vatNumber: string | null;
    registerStatus: string | null;
  };
  /** An extract names no people. */
  contacts: { name: string; email: string }[];
  /** The first open deadline of each series. */
  deadlines: { type: DeadlineRule; dueDate: CalendarDate }[];
  problems: string[];
}

export interface Report {
  notices: string[];
  rows: ReportRow[];
}

/** A row as the file alone has it, with no deadlines yet. */
export function reportRow({ line, label, company, isCopy, problems }: ExtractRow): ReportRow {
  const unused = isCopy ? 'repeated' : 'failed';
  return {
    line,
    outcome: company ? 'checked' : unused,
    entity: { ...label, utr: null, vatNumber: null, registerStatus: company?.registerStatus ?? null },
    contacts: [],
    deadlines: [],
    problems,
  };
}

/** What loading the file into an empty practice would give. */
export function previewExtract({ rows, notices }: Extract, today: CalendarDate): Report {
  const preview = (row: ExtractRow): ReportRow => {
    const { company } = row;
    const deadlines = DEADLINE_RULES.flatMap((type) => {
      const dueDate = company && (company.dueDates[type] ?? nextDeadline(type, company, today)?.dueDate);
      return dueDate ? [{ type, dueDate }] : [];
    });
    return { ...reportRow(row), deadlines };
  };
  return { notices, rows: rows.map(preview) };
}
