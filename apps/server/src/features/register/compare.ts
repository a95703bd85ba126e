import { DEADLINE_RULES, followRegister, isRenamedAtRegister, registerNews } from '@portal/domain';
import type { Tx } from '../../core/transaction';
import type { RegisterEntry } from '../../ports/company-register';
import { type EntityRow, factsOf, keepRegisterReading, updateEntity } from '../entities';
import { openObligations, registerReadingOf, syncSeries } from '../obligations';

export async function newsIn(tx: Tx, entity: EntityRow, theirs: RegisterEntry): Promise<string[]> {
  const rows = await openObligations(tx.db)
    .select(['rule', 'periodEnd'])
    .where('entityId', '=', entity.id)
    .execute();
  const open = DEADLINE_RULES.flatMap((rule) =>
    rows.flatMap(({ periodEnd, ...row }) => (row.rule === rule && periodEnd ? { rule, periodEnd } : [])),
  );
  const lastReadName = registerReadingOf(entity)?.name;
  return registerNews({ ours: factsOf(tx.keys, entity), theirs, lastReadName, open });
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
