import { isStaff } from '@portal/domain';
import { Redirect, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLiveUpdates } from '@/state/live';
import { useAppSelector } from '@/state/store';
import { Column } from '@/ui/layout';
import { useColours, useWidth } from '@/ui/theme';
import { AppLock } from '../account/lock/app-lock';
import { EnrolmentGate } from '../account/two-factor/enrolment-gate';
import { CallBar } from '../calls/call-bar';
import { ScanRecovery } from '../documents/scan-recovery';
import { useFirmAccent } from '../firm/use-firm-accent';
import { KeepPush } from '../notifications/keep-push';
import { OfflineBanner } from '../offline/offline-banner';
import type { Destinations } from './destinations';
import { GoHome } from './home';
import { BottomTabs, Sidebar } from './navigation';
import { Toast } from './toast';

interface ShellProps {
  destinations: Destinations;
  /** Shown above every screen. */
  header?: ReactNode;
  /** Mounted once, for as long as the person is signed in. */
  children?: ReactNode;
}

function SignedInShell({ destinations, header, children: companion }: ShellProps): ReactNode {
  useLiveUpdates();
  useFirmAccent();
  const { isWide } = useWidth();
  const colours = useColours();
  const Navigation = isWide ? Sidebar : BottomTabs;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: colours.page }}>
      <Tabs
        backBehavior="fullHistory"
        tabBar={({ state }) => (
          <Navigation destinations={destinations} currentRoute={state.routes[state.index]?.name} />
        )}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        screenLayout={({ children, navigation }) => (
          // On the web a covered tab would stay in reach of the keyboard.
          <Column role="main" flex={1} style={!navigation.isFocused() && { display: 'none' }}>
            <CallBar />
            {header}
            <OfflineBanner />
            {children}
          </Column>
        )}
      >
        {destinations.tabs.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
      {companion}
      <ScanRecovery />
      <KeepPush />
      <Toast />
    </SafeAreaView>
  );
}

/** Sends a person to sign in, and afterwards back to the screen that they had asked for. */
function SignInFirst(): ReactNode {
  const [next] = useState(usePathname());
  const hasChosenToLeave = useAppSelector((state) => state.session.hasChosenToLeave);
  return <Redirect href={{ pathname: '/sign-in', params: hasChosenToLeave ? {} : { next } }} />;
}

/** The navigation around one side of the app, for those who belong there. */
export function Shell({ side, ...props }: ShellProps & { side: 'client' | 'staff' }): ReactNode {
  const identity = useAppSelector((state) => state.session.identity);
  if (!identity) return <SignInFirst />;
  if (isStaff(identity.role) !== (side === 'staff')) return <GoHome />;
  return (
    <AppLock key={identity.userId}>
      <EnrolmentGate>
        <SignedInShell {...props} />
      </EnrolmentGate>
    </AppLock>
  );
}
