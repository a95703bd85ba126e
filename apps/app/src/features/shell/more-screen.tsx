import { isStaff } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity, useIsAdmin } from '@/state/store';
import { Icon } from '@/ui/icon';
import { Card, Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { CLIENT_DESTINATIONS, openTo, STAFF_DESTINATIONS } from './destinations';

export function MoreScreen(): ReactNode {
  const { others } = isStaff(useIdentity().role) ? STAFF_DESTINATIONS : CLIENT_DESTINATIONS;
  const items = openTo(others, useIsAdmin()).map((destination) => ({
    ...destination,
    id: destination.route,
  }));
  return (
    <Screen title="More" maxWidth={720}>
      <Card>
        <Divided items={items}>
          {({ href, label, icon }) => (
            <ListRow
              href={href}
              title={label}
              leading={<Icon name={icon} colour="accent" />}
              trailing={<Icon name="forward" />}
            />
          )}
        </Divided>
      </Card>
    </Screen>
  );
}
