import { randomUUID } from 'node:crypto';
import type { RequestTemplate, RequestTemplateDetails } from '@portal/contract';
import { SHIPPED_TEMPLATES } from '@portal/domain';
import { audit } from '../../core/audit';
import { notFound, requireVersion } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';

/** Shipped templates are stored only once edited, so that the rest improve with each release. */
export async function listTemplates(db: Database, firmId: string): Promise<RequestTemplate[]> {
  const rows = await db.selectFrom('requestTemplates').selectAll().where('firmId', '=', firmId).execute();
  const stored = rows.map(({ id, details, version }): RequestTemplate => {
    const isShipped = SHIPPED_TEMPLATES.some((shipped) => shipped.id === id);
    return { ...JSON.parse(details), id, version, isShipped, isEdited: isShipped };
  });
  const shipped = SHIPPED_TEMPLATES.map(
    (template) =>
      stored.find(({ id }) => id === template.id) ?? {
        ...template,
        version: 0,
        isShipped: true,
        isEdited: false,
      },
  );
  const own = stored.filter(({ isShipped }) => !isShipped);
  return [...shipped, ...own.sort((one, other) => one.title.localeCompare(other.title, 'en-GB'))];
}

async function requireTemplate(db: Database, firmId: string, id: string): Promise<RequestTemplate> {
  const template = (await listTemplates(db, firmId)).find((one) => one.id === id);
  if (!template) throw notFound();
  return template;
}

async function recordChange(tx: Tx, firmId: string, id: string, change: string): Promise<void> {
  await audit(tx, { action: `request_template.${change}`, firmId, subjectId: id });
  tx.notices.push({ event: { topic: 'requests' }, staffOf: firmId });
}

export async function createTemplate(
  tx: Tx,
  firmId: string,
  details: RequestTemplateDetails,
): Promise<RequestTemplate> {
  const id = randomUUID();
  await tx.db
    .insertInto('requestTemplates')
    .values({ firmId, id, details: JSON.stringify(details), version: 1 })
    .execute();
  await recordChange(tx, firmId, id, 'added');
  return requireTemplate(tx.db, firmId, id);
}

export async function updateTemplate(
  tx: Tx,
  firmId: string,
  id: string,
  { version, ...details }: RequestTemplateDetails & { version: number },
): Promise<RequestTemplate> {
  requireVersion(await requireTemplate(tx.db, firmId, id), version);
  const columns = { details: JSON.stringify(details), version: version + 1 };
  await tx.db
    .insertInto('requestTemplates')
    .values({ firmId, id, ...columns })
    .onConflict((conflict) => conflict.columns(['firmId', 'id']).doUpdateSet(columns))
    .execute();
  await recordChange(tx, firmId, id, 'changed');
  return requireTemplate(tx.db, firmId, id);
}

export async function deleteTemplate(tx: Tx, firmId: string, id: string): Promise<void> {
  const { isShipped } = await requireTemplate(tx.db, firmId, id);
  await tx.db
    .deleteFrom('requestTemplates')
    .where((eb) => eb.and({ firmId, id }))
    .execute();
  await recordChange(tx, firmId, id, isShipped ? 'restored' : 'deleted');
}
