import type { Tx } from '../../core/transaction';
import { type EntityRow, factsOf, keepRegisterReading, updateEntity } from '../entities';
import { registerReadingOf, syncSeries } from '../obligations';
import type { Company } from './company';
import { mergeCompany } from './merge';

/** Brings a company that is already here up to what the register says, keeping what staff corrected. */
export async function saveCompany(
  tx: Tx,
  stored: EntityRow,
  company: Company,
): Promise<{ entity: EntityRow; hasChanged: boolean; problems: string[] }> {
  const { changes, dueDates, problems, isOlder } = mergeCompany(
    factsOf(tx.keys, stored),
    company,
    registerReadingOf(stored),
  );
  if (!isOlder) await keepRegisterReading(tx, stored, company);
  if (Object.keys(changes).length > 0)
    return { ...(await updateEntity(tx, stored, changes, dueDates)), problems };

  // With no new facts there is no new filing, so a deadline that staff reopened stays open.
  const movedCount = await syncSeries(tx, stored, { haveFactsChanged: false, registerDueDates: dueDates });
  return { entity: stored, hasChanged: movedCount > 0, problems };
}
