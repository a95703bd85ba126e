import type { NotificationChannel, NotificationKind } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Column, Divided } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { askForPush, usePushPermission } from './use-push-permission';

const KINDS: Record<NotificationKind, { title: string; subtitle: string }> = {
  deadlines: { title: 'Deadlines', subtitle: 'One reminder a day at most' },
  requests: { title: 'Records we need', subtitle: 'Requests, and reminders of what is missing' },
  invoices: { title: 'Invoices', subtitle: 'New ones, and reminders to pay' },
  bookings: { title: 'Consultations', subtitle: 'Booked, moved, cancelled or starting soon' },
  letters: { title: 'Letters', subtitle: 'When there is one to sign' },
  reports: { title: 'Reports', subtitle: 'To read or to approve' },
  idResults: { title: 'ID check', subtitle: 'When it has been looked at' },
  messages: { title: 'Messages', subtitle: 'That one is unread, never what it says' },
  uploads: { title: 'Uploads', subtitle: 'Gathered over 10 minutes' },
  signatures: { title: 'Signatures', subtitle: 'Signed, approved, declined or queried' },
  idSubmissions: { title: 'ID checks', subtitle: 'When one is ready to review' },
  payments: { title: 'Payments', subtitle: 'When a client pays' },
};

const CHANNELS = [
  { value: 'email', label: 'By e-mail' },
  { value: 'push', label: 'On your phone' },
] as const;

/** Moves at once, and back again if the server refuses. */
function Toggle(props: { kind: NotificationKind; channel: NotificationChannel; isOn: boolean }): ReactNode {
  const { kind, channel } = props;
  const save = useChange('setNotificationToggle');
  const { run } = useAction();
  const [wanted, setWanted] = useState<boolean>();
  if (wanted === props.isOn) setWanted(undefined);

  function change(isOn: boolean): void {
    setWanted(isOn);
    const label = `${KINDS[kind].title} ${channel === 'email' ? 'by e-mail' : 'on your phone'}: ${isOn ? 'on' : 'off'}`;
    run(() =>
      save({ body: { kind, channel, isOn } }, { entityId: null, label, done: label }).catch(
        (error: unknown) => {
          setWanted(undefined);
          throw error;
        },
      ),
    );
  }
  return <SwitchRow {...KINDS[kind]} isOn={wanted ?? props.isOn} onChange={change} />;
}

function PhoneStanding(): ReactNode {
  const { permission } = usePushPermission();
  if (permission === 'granted') return null;
  const isHere = permission !== 'unavailable';
  return (
    <>
      <Text size="small" colour="muted">
        {isHere
          ? 'This phone is not showing notifications from the portal.'
          : 'These go to phones on which you use your firm’s app.'}
      </Text>
      {isHere && <Button icon="bell" label="Allow notifications" onPress={askForPush} />}
    </>
  );
}

export function NotificationsSection(): ReactNode {
  const [channel, setChannel] = useState<NotificationChannel>('email');
  return (
    <Section title="Notifications">
      <Column padding={16} gap={12} align="flex-start" style={{ paddingBottom: 4 }}>
        <Chips label="How you are told" options={CHANNELS} value={channel} onChange={setChannel} />
        {channel === 'push' && <PhoneStanding />}
      </Column>
      <Loaded from={useRead('getNotificationToggles', {})}>
        {({ items }) => (
          <Divided items={items.map((item) => ({ ...item, id: `${item.kind} ${channel}` }))}>
            {(item) => <Toggle kind={item.kind} channel={channel} isOn={item[channel]} />}
          </Divided>
        )}
      </Loaded>
      {channel === 'email' && <SectionNote>Receipts and security messages are always sent.</SectionNote>}
    </Section>
  );
}
