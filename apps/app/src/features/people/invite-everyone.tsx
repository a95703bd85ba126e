import { counted } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet, SheetButtons } from '@/ui/sheet';
import { Text } from '@/ui/text';

function people(count: number): string {
  return counted(count, 'person', 'people');
}

function AskFirst({ count, onClose }: { count: number; onClose(): void }): ReactNode {
  const invite = useWrite('inviteUninvited');
  const { run, isBusy } = useAction();
  const toast = useToast();

  async function send(): Promise<void> {
    await invite({ body: { count } }).finally(onClose);
    toast(`Inviting ${people(count)}`);
  }

  const buttons = (
    <SheetButtons
      secondary={<Button label="Cancel" onPress={onClose} />}
      primary={<Button kind="primary" label="Send invitations" isBusy={isBusy} onPress={() => run(send)} />}
    />
  );
  return (
    <Sheet title={`E-mail ${people(count)}?`} onClose={onClose} footer={buttons}>
      <Text>
        Each gets a link to join the portal, and then reminders of their deadlines. This cannot be taken back,
        and undoing an import will then keep them.
      </Text>
    </Sheet>
  );
}

/** Shows while any imported client has not been invited. */
export function InviteEveryone(): ReactNode {
  const counts = useRead('countUninvited', useIsAdmin() ? {} : null).data;
  const canSendMail = useRead('getPortal', {}).data?.canSendMail;
  const [askedCount, setAskedCount] = useState<number>();
  if (counts?.queued && !counts.uninvited) {
    return (
      <Notice tone="accent" icon="mail">{`Sending invitations: ${people(counts.queued)} to go.`}</Notice>
    );
  }
  if (!counts?.uninvited) return null;
  return (
    <Card padding={16}>
      <Row wrap>
        <Column style={{ flexGrow: 1, flexBasis: 200, flexShrink: 1 }}>
          <Text strong>{`${people(counts.uninvited)} not invited yet`}</Text>
          <Text size="small" colour="muted">
            {canSendMail === false
              ? 'Inviting them all needs a mail server.'
              : 'They hear nothing until you invite them.'}
          </Text>
        </Column>
        <Button
          icon="mail"
          label="Invite them all"
          isDisabled={canSendMail === false}
          onPress={() => setAskedCount(counts.uninvited)}
        />
      </Row>
      {askedCount !== undefined && <AskFirst count={askedCount} onClose={() => setAskedCount(undefined)} />}
    </Card>
  );
}
