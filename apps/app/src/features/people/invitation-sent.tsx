import type { Invitation } from '@portal/contract';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { CopyBox } from '@/ui/copy-box';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function InvitationSent({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose(): void;
}): ReactNode {
  const { person, link, isMailed } = invitation;
  return (
    <Sheet
      title={`${person.name} is invited`}
      onClose={onClose}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      {isMailed ? (
        <Notice tone="good" icon="mail">{`An invitation is on its way to ${person.email}.`}</Notice>
      ) : (
        <Notice tone="warning" title="No e-mail was sent">
          {`No mail server is set, so copy this link and send it to ${person.email} yourself.`}
        </Notice>
      )}
      <CopyBox name="link" text={link} />
      <Text size="small" colour="muted">
        The link works once, for 7 days. Whoever opens it chooses the password, so give it to nobody else.
      </Text>
    </Sheet>
  );
}
