import type { SystemStatus } from '@portal/contract';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import type { ApiError } from '@/state/transport';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Prompt } from '@/ui/prompt';
import { Screen } from '@/ui/screen';
import { Facts, Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { backupsPart, gatewayPart, jobsPart, mailPart, type Part, relayPart, storagePart } from './parts';
import { canUseRelay } from './try-relay';

const STANDINGS: Record<Part['standing'], ComponentProps<typeof Badge>> = {
  working: { label: 'No known fault', tone: 'good', icon: 'done' },
  untested: { label: 'Set up', tone: 'muted', icon: 'info' },
  unset: { label: 'Not set up', tone: 'warning', icon: 'info' },
  trouble: { label: 'Needs attention', tone: 'bad', icon: 'alert' },
};

/** `run` resolves to what to say when it worked. */
function Test({ label, run }: { label: string; run(): Promise<string> }): ReactNode {
  const [outcome, setOutcome] = useState<{ tone: 'good' | 'bad'; message: string } | 'running'>();

  async function start(): Promise<void> {
    setOutcome('running');
    try {
      setOutcome({ tone: 'good', message: await run() });
    } catch (error) {
      setOutcome({ tone: 'bad', message: (error as ApiError).message });
    }
  }

  return (
    <Column padding={16} gap={12}>
      <Button label={label} isBusy={outcome === 'running'} onPress={start} />
      {outcome && outcome !== 'running' && <Notice tone={outcome.tone}>{outcome.message}</Notice>}
    </Column>
  );
}

function PartCard({ title, part, children }: { title: string; part: Part; children?: ReactNode }): ReactNode {
  return (
    <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 400 }}>
      <Section title={title} action={<Badge {...STANDINGS[part.standing]} />}>
        {part.advice && (
          <Text size="small" selectable style={{ padding: 16 }}>
            {part.advice}
          </Text>
        )}
        <Facts facts={part.facts} />
        {part.standing !== 'unset' && children}
      </Section>
    </Column>
  );
}

function Parts({ status }: { status: SystemStatus }): ReactNode {
  const gateway = useRead('getGateway', {}).data;
  const sendTestMail = useWrite('sendTestMail');
  const createRelayPass = useWrite('createRelayPass');

  async function testRelay(): Promise<string> {
    if (await canUseRelay(await createRelayPass({}))) return 'The relay works from this device.';
    throw new Error(
      'The relay gave this device no address. Check that it is running, its ports and its secret.',
    );
  }

  return (
    <Row wrap gap={24} align="flex-start">
      <PartCard title="Backups" part={backupsPart(status)} />
      <PartCard title="Storage" part={storagePart(status)} />
      <PartCard title="E-mail" part={mailPart(status)}>
        <Test
          label="Send me a test"
          run={() => sendTestMail({}).then(() => 'The mail server took it. Look in your inbox.')}
        />
      </PartCard>
      <PartCard title="Call relay" part={relayPart(status)}>
        <Test label="Test the relay" run={testRelay} />
      </PartCard>
      {gateway && <PartCard title="Card payments" part={gatewayPart(gateway)} />}
      <PartCard title="Background jobs" part={jobsPart(status)} />
    </Row>
  );
}

export function SystemScreen(): ReactNode {
  const status = useRead('getSystemStatus', {});
  return (
    <Screen title="System" actions={<Button icon="retry" label="Check again" onPress={status.retry} />}>
      <Loaded from={status}>{(data) => <Parts status={data} />}</Loaded>
    </Screen>
  );
}

/** One line on an admin's Home while the server has a fault. */
export function SystemTrouble(): ReactNode {
  const troubles = useRead('getSystemStatus', useIsAdmin() ? {} : null).data?.troubles ?? [];
  return (
    troubles.length > 0 && (
      <Prompt icon="alert" tone="bad" label="The server needs attention" href="/staff/system" />
    )
  );
}
