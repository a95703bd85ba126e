import type { Gateway } from '@portal/contract';
import { formatDayOf } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Facts, Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ConnectStripe } from './connect-stripe';

function Connection({ isLocal, stripe, webhookUrl }: Gateway): ReactNode {
  const [sheet, setSheet] = useState<'connect' | 'disconnect'>();
  const isOffline = useAppSelector((state) => !state.session.isReachable);
  const disconnect = useWrite('disconnectStripe');
  const { run, isBusy } = useAction();
  const toast = useToast();
  const close = (): void => setSheet(undefined);

  return (
    <>
      {stripe && (
        <>
          <Facts
            facts={{
              'Stripe account': stripe.accountName ?? stripe.accountId,
              Mode: stripe.isLive ? 'Live' : 'Test',
              'Keys saved': formatDayOf(stripe.connectedAt),
              'Last heard from Stripe': stripe.lastWebhookAt ? formatDayOf(stripe.lastWebhookAt) : 'Not yet',
            }}
          />
          <Divider />
        </>
      )}
      <Column padding={16} gap={12}>
        {!stripe && (
          <Text size="small" colour="muted">
            {isLocal
              ? 'The demo has its own test gateway, so no money moves. To try Stripe’s checkout instead, connect it with test keys.'
              : 'Connect Stripe, and clients can pay by card, Apple Pay or Google Pay. Until then they see only your bank details.'}
          </Text>
        )}
        {stripe && !stripe.lastWebhookAt && !isLocal && (
          <Notice tone="accent" title="Waiting to hear from Stripe">
            If this lasts more than a minute, check the webhook’s address, events and signing secret.
          </Notice>
        )}
        <Row wrap gap={8}>
          <Button
            icon={stripe ? undefined : 'card'}
            label={stripe ? 'Change keys' : 'Connect Stripe'}
            isDisabled={isOffline}
            onPress={() => setSheet('connect')}
          />
          {stripe && (
            <Button
              kind="plain"
              label="Disconnect"
              isBusy={isBusy}
              isDisabled={isOffline}
              onPress={() => setSheet('disconnect')}
            />
          )}
        </Row>
        {isOffline && (
          <Text size="small" colour="muted">
            You can change this once you’re back online.
          </Text>
        )}
      </Column>
      {sheet === 'connect' && <ConnectStripe webhookUrl={webhookUrl} onClose={close} />}
      {sheet === 'disconnect' && (
        <Confirm
          title="Disconnect Stripe?"
          message={`${isLocal ? 'The demo will go back to its own gateway' : 'Clients will see only your bank details'}, and open checkouts will be closed. The portal will no longer hear of refunds or disputes.`}
          confirmLabel="Disconnect"
          onConfirm={() => run(() => disconnect({}).then(() => toast('Stripe is disconnected')))}
          onClose={close}
        />
      )}
    </>
  );
}

/** For the admin. */
export function GatewaySettings(): ReactNode {
  const gateway = useRead('getGateway', {});
  return (
    <Section title="Card payments">
      <Loaded from={gateway}>{(data) => <Connection {...data} />}</Loaded>
    </Section>
  );
}
