import { isStaff } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity, useIsAdmin } from '@/state/store';
import { Count } from '@/ui/count';
import { Icon } from '@/ui/icon';
import { Card, Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { CLIENT_DESTINATIONS, openTo, STAFF_DESTINATIONS } from './destinations';
import { useWaiting } from './use-waiting';

export function MoreScreen(): ReactNode {
  const { others } = isStaff(useIdentity().role) ? STAFF_DESTINATIONS : CLIENT_DESTINATIONS;
  const waitingAt = useWaiting();
  const items = openTo(others, useIsAdmin()).map((destination) => ({
    ...destination,
    id: destination.route,
  }));
  return (
    <Screen title="More" maxWidth={720}>
      <Card>
        <Divided items={items}>
          {(item) => (
            <ListRow
              href={item.href}
              title={item.label}
              leading={<Icon name={item.icon} colour="accent" />}
              trailing={
                <>
                  <Count {...waitingAt(item).count} />
                  <Icon name="forward" />
                </>
              }
            />
          )}
        </Divided>
      </Card>
    </Screen>
  );
}
