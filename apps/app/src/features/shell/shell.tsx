import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { afterPaint } from '@/platform/after-paint';
import { useLiveUpdates } from '@/state/live';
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
import { Keyboard } from './keyboard';
import { BottomTabs, Sidebar } from './navigation';
import { Toast } from './toast';

interface ShellProps {
  destinations: Destinations;
  /** Shown above every screen. */
  header?: ReactNode;
  /** Mounted once the first screen is painted, for as long as the person is signed in. */
  children?: ReactNode;
}

interface Screens {
  index?: number;
  routes: readonly { state?: Screens }[];
}

function isStacked(state: Screens | undefined): boolean {
  return state !== undefined && (Boolean(state.index) || isStacked(state.routes[0]?.state));
}

function SignedInShell({ destinations, header, children: companion }: ShellProps): ReactNode {
  useLiveUpdates();
  useFirmAccent();
  const { isWide } = useWidth();
  const colours = useColours();
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  const Navigation = isWide ? Sidebar : BottomTabs;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: colours.page }}>
      <Tabs
        backBehavior="fullHistory"
        tabBar={({ state }) => {
          const current = state.routes[state.index];
          return (
            <Navigation
              destinations={destinations}
              currentRoute={current?.name}
              isStacked={isStacked(current?.state)}
            />
          );
        }}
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
      {isPainted && companion}
      <ScanRecovery />
      <KeepPush />
      <Keyboard />
      <Toast />
    </SafeAreaView>
  );
}

/** The navigation around one side of the app. */
export function Shell(props: ShellProps): ReactNode {
  return (
    <AppLock>
      <EnrolmentGate>
        <SignedInShell {...props} />
      </EnrolmentGate>
    </AppLock>
  );
}
