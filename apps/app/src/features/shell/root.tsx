import { DarkTheme, DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { afterPaint } from '@/platform/after-paint';
import { onNetworkChange } from '@/platform/network';
import { prepareToStartOffline } from '@/platform/offline-start';
import { updateApp } from '@/platform/update-app';
import { useIsOutOfDate } from '@/state/out-of-date';
import { type AppStore, createStore, useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import { useColours, useIsDark } from '@/ui/theme';
import { loadScreens } from '../signed-in/load';
import { WholeScreen } from './whole-screen';

/** Screens draw their own headers. */
export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

function ResumedApp(): ReactNode {
  const session = useSession();
  useEffect(() => {
    session.resume();
    return onNetworkChange(session.resume);
  }, [session]);
  // In turn, so that the first screen, the others and the copy kept for offline never compete for the connection.
  useEffect(() => afterPaint(() => loadScreens().then(prepareToStartOffline)), []);
  if (useIsOutOfDate()) return <OutOfDate />;
  return <Stack screenOptions={{ headerShown: false, animation: 'none' }} />;
}

/** React may throw a first render away and begin again. A second store would send from the outbox unseen. */
let storeAwaitingMount: AppStore | undefined;

export function Root(): ReactNode {
  const [store] = useState(() => {
    storeAwaitingMount ??= createStore();
    return storeAwaitingMount;
  });
  useEffect(() => {
    storeAwaitingMount = undefined;
    return store.stop;
  }, [store]);
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const background = useColours().page;
  return (
    <Provider store={store}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
        <StatusBar style="auto" />
        <ResumedApp />
      </ThemeProvider>
    </Provider>
  );
}

function OutOfDate(): ReactNode {
  const how = updateApp ? 'Reload it to carry on.' : 'Update it from your app store to carry on.';
  return (
    <WholeScreen>
      <EmptyState
        icon="download"
        title="This app needs an update"
        message={`${how} Anything that you have not sent yet is kept.`}
      >
        {updateApp && <Button kind="primary" label="Reload" onPress={updateApp} />}
      </EmptyState>
    </WholeScreen>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <WholeScreen>
      <EmptyState
        icon="alert"
        tone="bad"
        title="Something went wrong"
        message="Nothing that you had saved is lost."
      >
        <Button kind="primary" label="Try again" onPress={retry} />
      </EmptyState>
    </WholeScreen>
  );
}

export function NotFound(): ReactNode {
  return (
    <WholeScreen>
      <EmptyState
        icon="search"
        title="There is no such page"
        message="Check the address, or start again from your home screen."
      >
        <Button kind="primary" label="Go home" href="/" />
      </EmptyState>
    </WholeScreen>
  );
}
