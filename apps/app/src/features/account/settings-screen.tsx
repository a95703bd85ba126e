import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { ProfileSection } from './profile-section';
import { ThisDeviceSection } from './this-device-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" maxWidth={720}>
      <ProfileSection />
      <ThisDeviceSection />
    </Screen>
  );
}
