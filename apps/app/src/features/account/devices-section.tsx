import type { Device } from '@portal/contract';
import { formatDate, wallClock } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Divided, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section, SectionNote } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';

const SHOWN_AT_FIRST = 5;

function history({ lastUsedAt, signedInAt }: Device): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const used = wallClock(new Date(lastUsedAt), timeZone);
  const signedIn = wallClock(new Date(signedInAt), timeZone);
  return `Last used ${formatDate(used.date)}, around ${used.time}. Signed in ${formatDate(signedIn.date)}.`;
}

export function DevicesSection(): ReactNode {
  const devices = useRead('listDevices', {});
  const signOutDevice = useWrite('signOutDevice');
  const signOutOthers = useWrite('signOutOtherDevices');
  const { run } = useAction();
  const toast = useToast();
  const [leaving, setLeaving] = useState<Device | 'all'>();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const others = devices.data?.items.filter(({ isCurrent }) => !isCurrent) ?? [];
  const shown = isShowingAll ? others : others.slice(0, SHOWN_AT_FIRST);

  async function signOut(target: Device | 'all'): Promise<void> {
    await (target === 'all' ? signOutOthers({}) : signOutDevice({ params: { sessionId: target.id } }));
    toast(target === 'all' ? 'Signed out everywhere else' : `Signed out of ${target.name}`);
  }

  const row = (device: Device): ReactNode => (
    <ListRow
      title={device.name}
      subtitle={history(device)}
      action={
        <Button
          kind="plain"
          label="Sign out there"
          fullLabel={`Sign out there: ${device.name}`}
          onPress={() => setLeaving(device)}
        />
      }
    />
  );

  return (
    <Section
      title="Other devices"
      action={
        others.length > 1 && <Button kind="plain" label="Sign out of all" onPress={() => setLeaving('all')} />
      }
    >
      <Loaded from={devices}>
        {() =>
          shown.length > 0 ? (
            <Divided items={shown}>{row}</Divided>
          ) : (
            <SectionNote>You are not signed in anywhere else.</SectionNote>
          )
        }
      </Loaded>
      {shown.length < others.length && (
        <>
          <Divider />
          <Button
            kind="plain"
            label={`Show ${others.length - shown.length} more`}
            onPress={() => setIsShowingAll(true)}
          />
        </>
      )}
      {leaving && (
        <Confirm
          title={leaving === 'all' ? 'Sign out of all other devices?' : `Sign out of ${leaving.name}?`}
          message="Access stops at once, and your records are cleared there as soon as it is online. If you did not sign in there yourself, change your password too."
          confirmLabel="Sign out there"
          onConfirm={() => run(() => signOut(leaving))}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Section>
  );
}
