import type { ReactNode } from 'react';
import { HAS_DEVICE_LOCK } from '@/platform/device-lock';
import { Column, Divider } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { LockSwitch } from './lock/lock-switch';
import { SignOutButton } from './sign-out-button';

export function ThisDeviceSection(): ReactNode {
  return (
    <Section title="This device">
      {HAS_DEVICE_LOCK && (
        <>
          <LockSwitch />
          <Divider />
        </>
      )}
      <Column padding={16} gap={12} align="flex-start">
        <Text size="small" colour="muted">
          You stay signed in until you sign out. Signing out also clears your records from this device.
        </Text>
        <SignOutButton />
      </Column>
    </Section>
  );
}
