import { CATEGORY_NAMES, counted } from '@portal/domain';
import { findVisible, forWhom, type Reading, type Worded } from './wording';

const LISTED = 10;

interface Gathered {
  entityId: string;
  ids: string[];
}

function stillFiled({ db }: Reading, { entityId, ids }: Gathered) {
  return db
    .selectFrom('documents')
    .select(['documents.id', 'title', 'category', 'taxYear'])
    .where('documents.id', 'in', ids)
    .where('entityId', '=', entityId)
    .where('state', '=', 'done')
    .orderBy('sequence');
}

/** One that the reader has been asked to approve has its own message. */
export async function wordReports(reading: Reading, news: Gathered): Worded {
  const entity = await findVisible(reading, news.entityId);
  if (!entity || !reading.wants('reports')) return null;
  const toApprove = reading.db
    .selectFrom('letters')
    .innerJoin('letterSigners', 'letterSigners.letterId', 'letters.id')
    .select('documentId')
    .where('documentId', 'in', news.ids)
    .where('userId', '=', reading.reader.userId);
  const reports = await stillFiled(reading, news)
    .where('category', '=', 'report')
    .where('isFirmOnly', '=', 0)
    .where('documents.id', 'not in', toApprove)
    .execute();
  const [first] = reports;
  if (!first) return null;
  const tally = counted(reports.length, 'new report') + forWhom(entity);
  return {
    subject: tally,
    push: `You have ${tally}.`,
    paragraphs: [`You have ${tally}.`],
    items: reports
      .slice(0, LISTED)
      .map(({ id, title, taxYear }) => ({ title, detail: `Tax year ${taxYear}`, path: `/reports/${id}` })),
    action: reports.length === 1 ? 'Read it' : 'Start with the first',
    path: `/reports/${first.id}`,
  };
}

export async function wordUploads(reading: Reading, news: Gathered): Worded {
  const entity = await findVisible(reading, news.entityId);
  if (!entity || !reading.wants('uploads')) return null;
  const documents = await stillFiled(reading, news).execute();
  if (documents.length === 0) return null;
  const tally = `${counted(documents.length, 'new document')} from ${entity.name}`;
  const path = `/staff/entities/${entity.id}/documents`;
  return {
    subject: tally,
    push: `You have ${tally}.`,
    paragraphs: [`You have ${tally}.${documents.length > LISTED ? ` Here are the first ${LISTED}.` : ''}`],
    items: documents
      .slice(0, LISTED)
      .map(({ id, title, category }) => ({ title, detail: CATEGORY_NAMES[category], path: `${path}/${id}` })),
    action: 'Open their documents',
    path,
  };
}
