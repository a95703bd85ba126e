import type { RequestItem } from '@portal/contract';
import { formatDayOf, isItemMissing, isStaff } from '@portal/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Badge } from '@/ui/badge';
import { Card, Column, Divided, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';
import { UnsentRow } from '../../offline/unsent-row';
import type { ShownItem } from '../unsent-work';
import { answerInWords } from '../wording';
import { FileRow, type ItemFile } from './file-row';

function badgeFor({ state, isQueued }: ShownItem, isForStaff: boolean): ComponentProps<typeof Badge> {
  if (state === 'accepted') return { tone: 'good', icon: 'done', label: 'Accepted' };
  if (state === 'returned') return { tone: 'warning', icon: 'undo', label: 'Returned' };
  if (state === 'missing') return { tone: 'muted', icon: 'toDo', label: isForStaff ? 'Missing' : 'To do' };
  if (isQueued) return { tone: 'warning', icon: 'clock', label: 'Not sent yet' };
  return { tone: 'accent', icon: isForStaff ? 'show' : 'check', label: isForStaff ? 'To review' : 'Sent' };
}

function answeredBy({ name, isStaff: isByStaff, at }: NonNullable<RequestItem['sentBy']>): string {
  return `${isByStaff ? `Entered by ${name} for the client` : `From ${name}`}, ${formatDayOf(at)}`;
}

function Answer({ item: { answer, state } }: { item: ShownItem }): ReactNode {
  const backgroundColor = useColours().page;
  if (!answer) return null;
  return (
    <Column padding={12} style={{ backgroundColor, borderRadius: RADIUS.control }}>
      <Text selectable colour={state === 'returned' ? 'muted' : 'text'}>
        {answerInWords(answer)}
      </Text>
      {answer.by && (
        <Text size="caption" colour="muted">
          {answeredBy(answer.by)}
        </Text>
      )}
    </Column>
  );
}

interface ItemCardProps {
  item: ShownItem;
  onOpenFile(file: ItemFile): void;
  /** What can be done about it. */
  children?: ReactNode;
}

/** One thing that was asked for, with whatever has been sent for it. */
export function ItemCard({ item, onOpenFile, children }: ItemCardProps): ReactNode {
  const isForStaff = isStaff(useIdentity().role);
  const { label, help, state, returnReason, documents, unsent } = item;
  const hasRows = documents.length + unsent.length > 0;
  const areActionsFirst = !hasRows || isItemMissing(state);
  const showsReason = state === 'returned' || (isForStaff && state === 'sent');
  return (
    <Card role="group" aria-label={label}>
      <Column padding={16} gap={12}>
        <Column gap={2}>
          <Row align="flex-start" justify="space-between">
            <Heading level={2}>{label}</Heading>
            <Badge {...badgeFor(item, isForStaff)} />
          </Row>
          {Boolean(help) && state !== 'accepted' && (
            <Text size="small" colour="muted">
              {help}
            </Text>
          )}
        </Column>
        {showsReason && returnReason && (
          <Notice
            tone={state === 'returned' ? 'warning' : 'muted'}
            icon="undo"
            title={isForStaff ? 'Why it was returned' : 'Please send this again'}
          >
            {returnReason}
          </Notice>
        )}
        <Answer item={item} />
        {areActionsFirst && children}
      </Column>
      {hasRows && (
        <>
          <Divider />
          <Divided items={[...documents, ...unsent]}>
            {(row) =>
              'recordId' in row ? (
                <UnsentRow entry={row} />
              ) : (
                <FileRow file={row} isAccepted={state === 'accepted'} onOpen={() => onOpenFile(row)} />
              )
            }
          </Divided>
          {!areActionsFirst && children && (
            <Column padding={16} style={{ paddingTop: 8 }}>
              {children}
            </Column>
          )}
        </>
      )}
    </Card>
  );
}
