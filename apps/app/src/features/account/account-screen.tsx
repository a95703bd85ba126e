import { ROLE_NAMES } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { choseToLeave } from '@/state/session-slice';
import { useAppDispatch, useAppSelector, useSession } from '@/state/store';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card, Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Facts, Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

export function AccountScreen(): ReactNode {
  const me = useRead('getMe', {});
  const firmName = useRead('getPortal', {}).data?.firmName;
  const session = useSession();
  const dispatch = useAppDispatch();

  const unsentCount = useAppSelector((state) => state.outbox.entries.length);
  const [isAsking, setIsAsking] = useState(false);

  function signOut(): void {
    dispatch(choseToLeave());
    session.end();
  }

  return (
    <Screen title="Account" maxWidth={720}>
      <Card>
        <Loaded from={me}>
          {({ name, email, role }) => (
            <>
              <ListRow title={name} subtitle={email} leading={<Avatar name={name} isPerson size={56} />} />
              <Divider />
              <Facts facts={{ Firm: firmName, Role: ROLE_NAMES[role] }} />
            </>
          )}
        </Loaded>
      </Card>
      <Section title="This device">
        <Column padding={16} gap={12} align="flex-start">
          <Text size="small" colour="muted">
            You stay signed in until you sign out. Signing out also clears your records from this device.
          </Text>
          <Button
            icon="signOut"
            label="Sign out"
            onPress={unsentCount > 0 ? () => setIsAsking(true) : signOut}
          />
          {isAsking && (
            <Confirm
              title="Sign out and lose unsent work?"
              message={`${unsentCount === 1 ? '1 item has' : `${unsentCount} items have`} not reached your firm yet. Signing out deletes ${unsentCount === 1 ? 'it' : 'them'} from this device.`}
              confirmLabel="Delete and sign out"
              onConfirm={signOut}
              onClose={() => setIsAsking(false)}
            />
          )}
        </Column>
      </Section>
    </Screen>
  );
}
