import type { Contact } from '@portal/contract';
import type { ReactNode } from 'react';
import { Avatar } from '@/ui/avatar';
import { ListRow } from '@/ui/list-row';

export function ContactRow({
  contact,
  ...rest
}: {
  contact: Contact;
  href?: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <ListRow
      title={contact.name}
      subtitle={contact.email}
      leading={<Avatar name={contact.name} isPerson />}
      {...rest}
    />
  );
}
