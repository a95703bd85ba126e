import { isStaff } from '@portal/domain';
import { Redirect, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { onNetworkChange } from '@/platform/network';
import { updateApp } from '@/platform/update-app';
import { useAppSelector } from '@/state/store';
import { send } from '@/state/transport';
import { Button } from '@/ui/button';
import { EmptyState, Skeleton } from '@/ui/states';
import { GoHome } from '../shell/home';
import { WholeScreen } from '../shell/whole-screen';
import { loadedScreens, loadScreens } from './load';

type LayoutName = 'ClientLayout' | 'StaffLayout';

/** Sends a person to sign in, and afterwards back to the screen that they had asked for. */
function SignInFirst(): ReactNode {
  const [next] = useState(usePathname());
  const hasChosenToLeave = useAppSelector((state) => state.session.hasChosenToLeave);
  return <Redirect href={{ pathname: '/sign-in', params: hasChosenToLeave ? {} : { next } }} />;
}

/** Not Suspense, which holds its fallback for 300 ms however soon the script comes. */
function OnceLoaded({ name }: { name: LayoutName }): ReactNode {
  const [state, setState] = useState<'loading' | 'failed' | 'loaded'>(loadedScreens() ? 'loaded' : 'loading');
  // With these in hand the first screen is drawn once, and the device is not read in the gaps between renders.
  const hasSavedReplies = useAppSelector(({ saved }) => saved.isLoaded);

  useEffect(() => {
    if (state === 'loaded') return;
    const load = (): void => void loadScreens().then((isHere) => setState(isHere ? 'loaded' : 'failed'));
    if (state === 'loading') load();
    return onNetworkChange(load);
  }, [state]);

  async function tryAgain(): Promise<void> {
    setState('loading');
    // A portal that answers, but lacks this page's script, has been upgraded since the page was opened.
    if (!(await loadScreens()) && (await send('getHealth', {})).data) await updateApp?.();
  }

  const Layout = loadedScreens()?.[name];
  if (Layout && hasSavedReplies) return <Layout />;
  if (state !== 'failed') return <Skeleton />;
  return (
    <WholeScreen>
      <EmptyState
        icon="offline"
        tone="warning"
        title="The portal didn’t finish loading"
        message="Check your connection and try again. You are still signed in."
      >
        <Button kind="primary" icon="retry" label="Try again" onPress={tryAgain} />
      </EmptyState>
    </WholeScreen>
  );
}

/** One side of the app, for those who belong there. */
function Side({ name }: { name: LayoutName }): ReactNode {
  const identity = useAppSelector((state) => state.session.identity);
  if (!identity) return <SignInFirst />;
  if (isStaff(identity.role) !== (name === 'StaffLayout')) return <GoHome />;
  return <OnceLoaded key={identity.userId} name={name} />;
}

export function ClientSide(): ReactNode {
  return <Side name="ClientLayout" />;
}

export function StaffSide(): ReactNode {
  return <Side name="StaffLayout" />;
}
