import type { InboxItem } from '@portal/contract';
import { briefMoment, type InboxKind, londonDate, mayDismissFromInbox } from '@portal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { type Tone, useColours, useWidth } from '@/ui/theme';

interface Kind {
  act: string;
  icon: IconName;
  tone: Tone;
  folder(entityId: string): string;
}

const letters = (entityId: string): string => `entities/${entityId}/letters`;

const KINDS: Record<InboxKind, Kind> = {
  message: { act: 'wrote', icon: 'message', tone: 'accent', folder: () => 'messages' },
  answer: { act: 'answered', icon: 'done', tone: 'accent', folder: () => 'requests' },
  upload: { act: 'uploaded', icon: 'upload', tone: 'muted', folder: (id) => `entities/${id}/documents` },
  signed: { act: 'signed', icon: 'sign', tone: 'good', folder: letters },
  declined: { act: 'declined or queried', icon: 'question', tone: 'warning', folder: letters },
  taxPaid: { act: 'says this is paid', icon: 'money', tone: 'good', folder: () => 'obligations' },
  idCheck: { act: 'sent ID to check', icon: 'idCard', tone: 'warning', folder: () => 'id-checks' },
};

export function InboxRow({ item, onDone }: { item: InboxItem; onDone(): void }): ReactNode {
  const { kind, title, entityName, fromName } = item;
  const { act, icon, tone, folder } = KINDS[kind];
  const backgroundColor = useColours()[`${tone}Wash`];
  const { isWide } = useWidth();
  const moment = briefMoment(item.at, londonDate(new Date()));
  const facts = [`${fromName} ${act}`, entityName !== fromName && entityName, !isWide && moment];
  return (
    <ListRow
      href={`/staff/${folder(item.entityId)}/${item.subjectId}`}
      // A signature asks for nothing but to be seen.
      onPress={kind === 'signed' ? onDone : undefined}
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={
        <Column padding={10} style={{ backgroundColor, borderRadius: 20 }}>
          <Icon name={icon} colour={tone} />
        </Column>
      }
      trailing={
        isWide && (
          <Text size="small" figure colour="muted">
            {moment}
          </Text>
        )
      }
      action={
        <Column align="flex-end" style={{ minWidth: 64 }}>
          {mayDismissFromInbox(kind) && (
            <Button kind="plain" label="Done" fullLabel={`Done with “${title}”`} onPress={onDone} />
          )}
        </Column>
      }
    />
  );
}
