import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { CalendarFeedSection } from '../calendar-feed/calendar-feed-section';
import { DeleteAccountSection } from '../leavers/delete-account-section';
import { NotificationsSection } from '../notifications/toggles-section';
import { DevicesSection } from './devices-section';
import { ProfileSection } from './profile-section';
import { SignInSection } from './sign-in-section';
import { ThisDeviceSection } from './this-device-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" maxWidth={720}>
      <ProfileSection />
      <NotificationsSection />
      <SignInSection />
      <DevicesSection />
      <CalendarFeedSection />
      <ThisDeviceSection />
      <DeleteAccountSection />
    </Screen>
  );
}
