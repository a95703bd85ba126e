import type { ReactNode } from 'react';
import { useList } from '@/state/requests';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { MessageRow } from './message-row';

export function SentLog({ userId }: { userId: string }): ReactNode {
  const messages = useList('listSentMessages', { params: { userId }, query: { limit: 10 } });
  return (
    <Section title="Messages sent">
      <Loaded from={messages}>
        {(items) =>
          items.length > 0 ? (
            <Divided items={items}>{(message) => <MessageRow message={message} />}</Divided>
          ) : (
            <SectionNote>Nothing yet. Reminders and updates start once they have been invited.</SectionNote>
          )
        }
      </Loaded>
      {messages.hasMore && <Button kind="plain" label="Show earlier messages" onPress={messages.loadMore} />}
    </Section>
  );
}
