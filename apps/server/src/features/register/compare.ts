import {
  DEADLINE_RULES,
  followRegister,
  isRenamedAtRegister,
  registerNews,
  type SeriesRow,
  unfiledAccounts,
} from '@portal/domain';
import type { Tx } from '../../core/transaction';
import type { RegisterEntry } from '../../ports/company-register';
import { type EntityRow, factsOf, keepRegisterReading, updateEntity } from '../entities';
import {
  changeObligation,
  findRow,
  loadSeries,
  openObligations,
  registerReadingOf,
  seriesRows,
  syncSeries,
} from '../obligations';

async function unfiledIn(tx: Tx, entity: EntityRow, theirs: RegisterEntry): Promise<SeriesRow | undefined> {
  return unfiledAccounts(seriesRows(await loadSeries(tx.db, entity.id), 'annual_accounts'), theirs, tx.today);
}

export async function reopenUnfiled(tx: Tx, entity: EntityRow, theirs: RegisterEntry): Promise<void> {
  const unfiled = await unfiledIn(tx, entity, theirs);
  const row = unfiled && (await findRow(tx.db, unfiled.id));
  if (row) await changeObligation(tx, entity, row, { status: 'pending' });
}

export async function newsIn(tx: Tx, entity: EntityRow, theirs: RegisterEntry): Promise<string[]> {
  const rows = await openObligations(tx.db)
    .select(['rule', 'periodEnd'])
    .where('entityId', '=', entity.id)
    .execute();
  const open = DEADLINE_RULES.flatMap((rule) =>
    rows.flatMap(({ periodEnd, ...row }) => (row.rule === rule && periodEnd ? { rule, periodEnd } : [])),
  );
  const lastReadName = registerReadingOf(entity)?.name;
  const unfiled = await unfiledIn(tx, entity, theirs);
  return registerNews({ ours: factsOf(tx.keys, entity), theirs, lastReadName, open, unfiled });
}

/** Takes the register's facts and due dates. A filing known here that it does not show yet is kept. */
export async function takeEntry(tx: Tx, entity: EntityRow, theirs: RegisterEntry): Promise<void> {
  const ours = factsOf(tx.keys, entity);
  const isRenamed = isRenamedAtRegister(ours.name, theirs.name, registerReadingOf(entity)?.name);
  const wanted = { name: isRenamed ? theirs.name : ours.name, ...followRegister(ours, theirs) };
  await keepRegisterReading(tx, entity, theirs);
  if (Object.entries(wanted).some(([fact, value]) => value !== ours[fact as keyof typeof wanted])) {
    await updateEntity(tx, entity, wanted, theirs.dueDates);
  } else {
    // With no new facts there is no new filing, so a deadline that staff reopened stays open.
    await syncSeries(tx, entity, { haveFactsChanged: false, registerDueDates: theirs.dueDates });
  }
}
