import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Column, Row } from '@/ui/layout';
import { Prompt } from '@/ui/prompt';
import { Text } from '@/ui/text';
import { useSide } from './use-side';

/** Only in the demo: books a consultation that starts now, so that a call can be tried at any hour. */
export function TrialCall(): ReactNode {
  const side = useSide();
  const accounts = useRead('getPortal', {}).data?.demo?.accounts;
  const start = useWrite('startTrialBooking');
  const { run } = useAction();
  const withEmail = accounts?.find(({ email }) =>
    email.startsWith(side.isStaffSide ? 'client@' : 'accountant@'),
  )?.email;
  if (!withEmail) return null;

  const tryCall = (): Promise<void> =>
    run(async () => router.push(side.pathOf(await start({ body: { withEmail } }))));
  return (
    <Column gap={4}>
      <Row>
        <Prompt icon="video" tone="accent" label="Try a call now" onPress={tryCall} />
      </Row>
      <Text size="caption" colour="muted">
        {`Demo only. To be at both ends, sign in as ${withEmail} in a private window.`}
      </Text>
    </Column>
  );
}
