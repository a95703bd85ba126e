import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Cover } from '@/platform/device-lock';
import { useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { Card, Column } from '@/ui/layout';
import { Mark } from '@/ui/mark';
import { Notice } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { useCurrentCall } from '../../calls/current-call';
import { type AppLock as Lock, useAppLock } from './use-app-lock';

function LockedCard({ lock }: { lock: Lock }): ReactNode {
  const session = useSession();
  const call = useCurrentCall();
  return (
    <Card padding={24} gap={16} style={styles.card}>
      <Heading level={1} centred>
        The portal is locked
      </Heading>
      {lock.lastOutcome === 'noScreenLock' && (
        <Notice tone="warning">This phone no longer has a screen lock. Set one, or sign in again.</Notice>
      )}
      {call && (
        <Notice tone="accent" icon="video">
          Your call is still going.
        </Notice>
      )}
      <Button kind="primary" icon="lock" label="Unlock" onPress={lock.unlock} />
      {call && <Button icon="hangUp" label="Leave the call" onPress={() => call.service.leave()} />}
      <Column>
        {/* Not `choseToLeave`, so that whoever finds the phone cannot delete unsent work. */}
        <Button kind="plain" label="Sign in again instead" onPress={session.end} />
        <Text size="caption" colour="muted" centred>
          That turns off the lock. Anything unsent is kept for you.
        </Text>
      </Column>
    </Card>
  );
}

/** Once opened, the app keeps running under the cover, so that forms, uploads and a call carry on. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const lock = useAppLock();
  const backgroundColor = useColours().brand;
  const isCovered = lock.state !== 'open';
  return (
    <>
      <Column flex={1} aria-hidden={isCovered || undefined} style={isCovered && styles.hidden}>
        {lock.hasOpened && children}
      </Column>
      {isCovered && (
        <Cover>
          <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.ground}>
            <Mark size={56} />
            {lock.state === 'locked' && <LockedCard lock={lock} />}
          </ScrollView>
        </Cover>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  ground: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 24,
    paddingVertical: 64,
  },
  card: { width: '100%', maxWidth: 400 },
});
