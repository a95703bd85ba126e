import type { Outcome, Report, ReportRow } from './report';

const MAX_ROWS_TO_CHECK = 15;

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`;
}

function describe({ line, entity, problems }: ReportRow): string {
  const text = `  Line ${line}, ${entity.name.slice(0, 60) || 'no name'}: ${problems.join(' ')}`;
  // A cell must not be able to send commands to the terminal.
  return text.replace(/\p{Cc}/gu, '\uFFFD');
}

function headline(rows: ReportRow[], isDryRun: boolean): string[] {
  const count = (outcome: Outcome): number => rows.filter((row) => row.outcome === outcome).length;
  const companies = counted(rows.length - count('failed') - count('repeated'), 'company', 'companies');
  const deadlines = counted(rows.flatMap((row) => row.deadlines).length, 'open deadline');
  if (isDryRun)
    return [`Ready to load ${companies}, with ${deadlines}.`, 'This was a dry run, so nothing was saved.'];

  const outcomes = (['added', 'updated', 'unchanged'] as const)
    .filter((outcome) => count(outcome) > 0)
    .map((outcome) => `${count(outcome).toLocaleString('en-GB')} ${outcome}`);
  return [`Loaded ${companies}${outcomes.length > 0 ? ` (${outcomes.join(', ')})` : ''}, with ${deadlines}.`];
}

/** A few lines on what happened, then the rows that need a person. Every row that failed is listed. */
export function summarise({ rows, notices }: Report, isDryRun: boolean): string {
  const failed = rows.filter((row) => row.outcome === 'failed');
  const toCheck = rows.filter((row) => row.outcome !== 'failed' && row.problems.length > 0);
  const lines = [...headline(rows, isDryRun), ...notices];

  if (toCheck.length > 0) {
    lines.push(
      '',
      `${counted(toCheck.length, 'row')} to check:`,
      ...toCheck.slice(0, MAX_ROWS_TO_CHECK).map(describe),
    );
  }
  if (toCheck.length > MAX_ROWS_TO_CHECK) {
    lines.push(
      `  …and ${(toCheck.length - MAX_ROWS_TO_CHECK).toLocaleString('en-GB')} more. Add --json to see them all.`,
    );
  }
  const failures =
    failed.length > 0 ? ['', `${counted(failed.length, 'row')} left out:`, ...failed.map(describe)] : [];
  return `${[...lines, ...failures].join('\n')}\n`;
}
