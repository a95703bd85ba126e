import type { ComponentType } from 'react';
import { useIsAdmin } from '@/state/store';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { loadedScreens, type Screens } from './load';

/** A route under the client's or the staff's side, which shows none until the screens have arrived. */
export function signedInRoute(name: keyof Screens): ComponentType {
  return function SignedInRoute() {
    const Loaded: ComponentType | undefined = loadedScreens()?.[name];
    return Loaded && <Loaded />;
  };
}

/** An accountant has no link to these, but may be sent one. */
export function adminRoute(name: keyof Screens, title: string): ComponentType {
  const Route = signedInRoute(name);
  return function AdminRoute() {
    if (useIsAdmin()) return <Route />;
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock"
          tone="muted"
          title="This is for admins"
          message="Ask an admin for what you need from it."
        >
          <Button label="Go home" href="/staff" />
        </EmptyState>
      </Screen>
    );
  };
}
