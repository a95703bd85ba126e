import type { Document } from '@portal/contract';
import { CATEGORY_NAMES, formatDayOf, isStaff } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Thumbnail } from './thumbnail';

export function filedAs({ category, taxYear }: Document): string {
  return `${CATEGORY_NAMES[category]} · ${taxYear}`;
}

export function addedOn({ createdAt }: Document): string {
  return formatDayOf(createdAt);
}

function Standing({ document }: { document: Document }): ReactNode {
  const { userId, role } = useIdentity();
  if (document.isFirmOnly) return <Badge tone="muted" icon="lock" label="Firm only" />;
  if (isStaff(role)) return document.isOpenedByStaff ? null : <Badge tone="accent" label="New" />;
  if (document.ownerId !== userId) return null;
  return (
    <Badge tone="good" icon="done" label={document.isOpenedByStaff ? 'Seen by your firm' : 'Uploaded'} />
  );
}

interface DocumentRowProps {
  document: Document;
  /** The address of the list that opens it. */
  shelfHref: string;
  /** Whether there is room for the date and status beside the title. */
  isRoomy?: boolean;
  action?: ReactNode;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  shelfHref,
  isRoomy,
  action,
}: DocumentRowProps): ReactNode {
  const isMine = useIdentity().userId === document.ownerId;
  const href = `${shelfHref}/${document.id}`;
  const particulars = (
    <>
      <Standing document={document} />
      <Text size="caption" colour="muted" style={isRoomy && { width: 220, textAlign: 'right' }}>
        {isMine ? addedOn(document) : `${addedOn(document)}, from ${document.ownerName}`}
      </Text>
    </>
  );
  return (
    <DetailRow
      href={href}
      // Stacked up beside the list, each document would keep its file in memory.
      listHref={shelfHref}
      title={document.title}
      subtitle={filedAs(document)}
      leading={<Thumbnail document={document} />}
      trailing={isRoomy && particulars}
      action={action}
    >
      {!isRoomy && (
        <Row wrap style={{ marginTop: 4, columnGap: 8, rowGap: 0 }}>
          {particulars}
        </Row>
      )}
    </DetailRow>
  );
});
