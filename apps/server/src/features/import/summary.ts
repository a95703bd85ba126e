import type { ImportCounts, ImportPreview, ImportRow } from '@portal/contract';
import { counted } from '@portal/domain';

const MAX_ROWS_TO_CHECK = 15;

function describe({ line, entity, problems }: ImportRow): string {
  return `  Line ${line}, ${entity.name.slice(0, 60) || 'no name'}: ${problems.join(' ')}`;
}

function headline(rows: ImportRow[], isDryRun: boolean): string[] {
  const count = (outcome: ImportRow['outcome']): number =>
    rows.filter((row) => row.outcome === outcome).length;
  const loadedCount = rows.length - count('failed') - count('repeated');
  const isFromRegister = rows.every(
    ({ outcome, entity }) => entity.registerStatus || ['failed', 'repeated'].includes(outcome),
  );
  const companies = isFromRegister
    ? counted(loadedCount, 'company', 'companies')
    : counted(loadedCount, 'client');
  const deadlines = counted(rows.flatMap((row) => row.deadlines).length, 'open deadline');
  if (isDryRun)
    return [`Ready to load ${companies}, with ${deadlines}.`, 'This was a dry run, so nothing was saved.'];

  const outcomes = (['added', 'updated', 'unchanged'] as const)
    .filter((outcome) => count(outcome) > 0)
    .map((outcome) => `${count(outcome).toLocaleString('en-GB')} ${outcome}`);
  return [`Loaded ${companies}${outcomes.length > 0 ? ` (${outcomes.join(', ')})` : ''}, with ${deadlines}.`];
}

export function accountantsNotice(unknown: ImportPreview['unknownAccountants']): string[] {
  if (unknown.length === 0) return [];
  const names = unknown
    .slice(0, 10)
    .map(({ name, clientCount }) => `${name} (${counted(clientCount, 'client')})`);
  const cure = unknown.some(({ hasEmail }) => hasEmail)
    ? 'Import again with --add-staff to add them.'
    : 'Invite them under those names, then import again.';
  return [
    `These accountants are not on the staff, so were not assigned: ${names.join(', ')}${unknown.length > 10 ? ' and more' : ''}. ${cure}`,
  ];
}

/** A few lines on what happened, then the rows that need a person. Every row that failed is listed. */
export function summarise(
  { rows, notices }: Pick<ImportPreview, 'rows' | 'notices'>,
  { people }: ImportCounts,
  isDryRun: boolean,
): string {
  const failed = rows.filter((row) => row.outcome === 'failed');
  const toCheck = rows.filter((row) => row.outcome !== 'failed' && row.problems.length > 0);
  const uninvited =
    people > 0 && !isDryRun
      ? [
          `Added ${counted(people, 'person', 'people')}. Nobody was e-mailed: invite them from People in the app.`,
        ]
      : [];
  const lines = [...headline(rows, isDryRun), ...uninvited, ...notices];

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
  // A cell must not be able to send commands to the terminal.
  return [...lines, ...failures].map((line) => `${line.replace(/\p{Cc}/gu, '\uFFFD')}\n`).join('');
}
