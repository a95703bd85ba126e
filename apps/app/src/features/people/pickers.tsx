import type { EntitySummary, Person } from '@portal/contract';
import { ENTITY_KIND_NAMES } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { Avatar } from '@/ui/avatar';
import { PickerSheet } from '@/ui/picker-sheet';

const limit = 20;

interface PickerProps<Item> {
  title: string;
  exceptIds: readonly string[];
  footer?: ReactNode;
  onPick(item: Item): void;
  onClose(): void;
}

export function PersonPicker({
  group,
  ...props
}: PickerProps<Person> & { group?: 'clients' | 'staff' }): ReactNode {
  const [search, setSearch] = useState('');
  const list = useList('listPeople', { query: { search, group, limit } });
  return (
    <PickerSheet
      {...props}
      list={list}
      onSearch={setSearch}
      rowFor={({ name, email }) => ({
        title: name,
        subtitle: email,
        leading: <Avatar name={name} isPerson />,
      })}
    />
  );
}

export function BusinessPicker({
  withPersonal,
  ...props
}: PickerProps<EntitySummary> & { withPersonal?: boolean }): ReactNode {
  const [search, setSearch] = useState('');
  const list = useList('listEntities', {
    query: { search, only: withPersonal ? undefined : 'businesses', limit },
  });
  return (
    <PickerSheet
      {...props}
      list={list}
      onSearch={setSearch}
      rowFor={({ name, kind, companyNumber }) => ({
        title: name,
        subtitle: companyNumber ?? ENTITY_KIND_NAMES[kind],
        leading: <Avatar name={name} isPerson={kind === 'personal'} />,
      })}
    />
  );
}
