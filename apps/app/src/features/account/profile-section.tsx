import { ROLE_NAMES } from '@portal/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Avatar } from '@/ui/avatar';
import { Card, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Facts } from '@/ui/section';
import { Loaded } from '@/ui/states';

export function ProfileSection(): ReactNode {
  const me = useRead('getMe', {});
  const firmName = useRead('getPortal', {}).data?.firmName;
  return (
    <Card>
      <Loaded from={me}>
        {({ name, email, role }) => (
          <>
            <ListRow title={name} subtitle={email} leading={<Avatar name={name} isPerson size={56} />} />
            <Divider />
            <Facts facts={{ Firm: firmName, Role: ROLE_NAMES[role] }} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
