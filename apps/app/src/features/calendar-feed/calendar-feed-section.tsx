import { formatDayOf } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { CopyBox } from '@/ui/copy-box';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Confirm, Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

export function CalendarFeedSection(): ReactNode {
  const feed = useRead('getCalendarFeed', {});
  const renew = useWrite('renewCalendarFeed');
  const revoke = useWrite('revokeCalendarFeed');
  const { run, isBusy } = useAction();
  const [url, setUrl] = useState<string>();
  const [asking, setAsking] = useState<'renew' | 'revoke'>();
  const makeLink = (): Promise<void> => run(async () => setUrl((await renew({})).url));

  return (
    <Section title="Your calendar">
      <Loaded from={feed}>
        {({ createdAt }) => (
          <Column padding={16} gap={12}>
            <Text size="small" colour="muted">
              {createdAt
                ? `Your private link, made on ${formatDayOf(createdAt)}, shows your deadlines and consultations.`
                : 'See your deadlines and consultations in Apple Calendar, Google Calendar or Outlook, through a private link.'}
            </Text>
            <Row wrap gap={8}>
              <Button
                icon="calendar"
                label={createdAt ? 'Make a new link' : 'Make a calendar link'}
                isBusy={isBusy}
                onPress={createdAt ? () => setAsking('renew') : makeLink}
              />
              {createdAt && <Button label="Stop the link" onPress={() => setAsking('revoke')} />}
            </Row>
          </Column>
        )}
      </Loaded>
      {asking && (
        <Confirm
          title={asking === 'renew' ? 'Replace your link?' : 'Stop your link?'}
          message="Calendars that use the link you have now will no longer update."
          confirmLabel={asking === 'renew' ? 'Replace link' : 'Stop link'}
          onConfirm={asking === 'renew' ? makeLink : () => run(() => revoke({}))}
          onClose={() => setAsking(undefined)}
        />
      )}
      {url && (
        <Sheet title="Your calendar link" onClose={() => setUrl(undefined)}>
          <Text>
            In your calendar, choose to subscribe or to add a calendar from a web address, and paste this.
          </Text>
          <CopyBox name="link" text={url} />
          <Text size="small" colour="muted">
            It is shown only now. Anyone who has it can see the dates, so keep it to yourself.
          </Text>
        </Sheet>
      )}
    </Section>
  );
}
