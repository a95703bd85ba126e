import type { DeadlineChange } from '@portal/contract';
import { bearsOnDeadlines, type DeadlineStep } from '@portal/domain';
import type { Tx } from '../../core/transaction';
import { formerAccountsOf, planFor } from '../obligations';
import { checkedEdits } from './check-facts';
import { columnsFor, type EntityFacts, type EntityRow, factsOf } from './rows';
import { requireFreeNumbers } from './save-entity';

function toChange(step: DeadlineStep): DeadlineChange {
  const { rule, type, action, periodLabel, dueDate } = 'deadline' in step ? step.deadline : step.row;
  const before =
    step.change === 'move' ? { periodLabel: step.row.periodLabel, dueDate: step.row.dueDate } : null;
  return { change: step.change, rule, type, action, periodLabel, dueDate, before };
}

/** Makes the checks and the plan that saving would, and writes nothing. */
export async function previewChange(
  reader: Pick<Tx, 'db' | 'keys' | 'today'>,
  entity: EntityRow,
  changes: Partial<EntityFacts>,
): Promise<DeadlineChange[]> {
  const edits = await checkedEdits(reader, entity, changes);
  await requireFreeNumbers(reader, entity.firmId, [edits]);
  if (!bearsOnDeadlines(edits)) return [];

  const columns = columnsFor(reader.keys, entity.id, { ...factsOf(reader.keys, entity), ...edits });
  const occasion = { haveFactsChanged: true, formerAccounts: formerAccountsOf(entity) };
  const { steps } = await planFor(reader, { ...entity, ...columns }, occasion);
  return steps.map(toChange).sort((one, other) => one.dueDate.localeCompare(other.dueDate));
}
