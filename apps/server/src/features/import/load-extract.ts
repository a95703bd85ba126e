import { setTimeout as pause } from 'node:timers/promises';
import { DEADLINE_RULES } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { type Tx, transact } from '../../core/transaction';
import {
  createEntity,
  type EntityRow,
  factsOf,
  findByCompanyNumber,
  keepRegisterReading,
  updateEntity,
} from '../entities';
import { loadSeries, registerReadingOf, seriesRows, syncSeries } from '../obligations';
import type { Company, ExtractRow } from './company';
import type { Extract } from './extract';
import { mergeCompany } from './merge';
import { type Outcome, type Report, type ReportRow, reportRow } from './report';

/**
 * A server that wants SQLite's write lock asks every 25 ms or less at first, and only every 100 ms
 * after a while. A batch that is this short, with this pause after it, always lets it in early.
 */
const BATCH_MS = 50;
const PAUSE_MS = 25;

interface Saved {
  entity: EntityRow;
  outcome: Outcome;
  problems: string[];
}

async function saveCompany(tx: Tx, firmId: string, company: Company): Promise<Saved> {
  const stored = await findByCompanyNumber(tx, firmId, company.companyNumber);
  if (!stored) {
    const entity = await createEntity(tx, firmId, company, company.dueDates);
    await keepRegisterReading(tx, entity, company);
    return { entity, outcome: 'added', problems: [] };
  }

  const { changes, dueDates, problems, isOlder } = mergeCompany(
    factsOf(tx.keys, stored),
    company,
    registerReadingOf(stored),
  );
  if (!isOlder) await keepRegisterReading(tx, stored, company);
  if (Object.keys(changes).length > 0) {
    const { entity } = await updateEntity(tx, stored, changes, dueDates);
    return { entity, outcome: 'updated', problems };
  }
  // With no new facts there is no new filing, so a deadline that staff reopened stays open.
  const movedCount = await syncSeries(tx, stored, { haveFactsChanged: false, registerDueDates: dueDates });
  return { entity: stored, outcome: movedCount > 0 ? 'updated' : 'unchanged', problems };
}

async function loadRow(tx: Tx, firmId: string, row: ExtractRow): Promise<ReportRow> {
  if (!row.company) return reportRow(row);
  const { entity, outcome, problems } = await saveCompany(tx, firmId, row.company);
  const { name, kind, companyNumber, utr, vatNumber, registerStatus } = factsOf(tx.keys, entity);
  const obligations = await loadSeries(tx.db, entity.id);
  const deadlines = DEADLINE_RULES.flatMap((type) => {
    const first = seriesRows(obligations, type).find(({ state }) => state === 'open');
    return first ? [{ type, dueDate: first.dueDate }] : [];
  });
  return {
    ...reportRow(row),
    outcome,
    entity: { name, kind, companyNumber, utr, vatNumber, registerStatus },
    deadlines,
    problems: [...row.problems, ...problems],
  };
}

/** Commits in short batches. Loading a row twice changes nothing, so a run that was cut short is just run again. */
export async function loadExtract(
  deps: Dependencies,
  firmId: string,
  extract: Extract,
  onProgress: (loadedCount: number) => void,
): Promise<Report> {
  const rows: ReportRow[] = [];
  while (rows.length < extract.rows.length) {
    if (rows.length > 0) await pause(PAUSE_MS);
    await transact(deps, null, async (tx) => {
      const endAtMs = performance.now() + BATCH_MS;
      for (const row of extract.rows.slice(rows.length)) {
        rows.push(await loadRow(tx, firmId, row));
        if (performance.now() >= endAtMs) break;
      }
    });
    onProgress(rows.length);
  }
  return { notices: extract.notices, rows };
}
