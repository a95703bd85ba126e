import {
  type CalendarDate,
  OBLIGATION_WORDING,
  pence,
  plainPounds,
  STATUS_NAMES,
  taskName,
  workStageName,
} from '@portal/domain';
import { inSlices } from '../../core/slices';
import type { Database } from '../../db/schema';
import { type Batches, csvDownload, textCell } from '../../http/csv';
import type { Download } from '../../http/download';
import type { WorkRow } from './kept-work';
import { toWorkItems } from './list-work';

const HEADER = [
  'Due date',
  'Client',
  'Company number',
  'Type',
  'Task',
  'Period',
  'Stage',
  'Status',
  'Accountant',
  'Done on',
  'Items missing',
  'Penalty at stake (£)',
];

export function exportWork(db: Database, rows: readonly WorkRow[], today: CalendarDate): Download {
  async function* batches(): Batches {
    for await (const batch of inSlices(rows)) {
      yield (await toWorkItems(db, batch, today)).map((item, index) => [
        item.dueDate,
        ...[
          item.entityName,
          batch[index]?.entity.companyNumber ?? '',
          OBLIGATION_WORDING[item.type].name,
          taskName(item),
          item.periodLabel,
          workStageName(item.stage, item.action),
          STATUS_NAMES[item.status],
          item.accountantName ?? '',
        ].map(textCell),
        item.doneOn ?? '',
        String(item.missingCount),
        item.penaltyPence > 0 ? plainPounds(pence(item.penaltyPence)) : '',
      ]);
    }
  }
  return csvDownload(`Work list ${today}.csv`, HEADER, batches());
}
