import type { EntitySummary, Person } from '@portal/contract';
import { ENTITY_KIND_NAMES } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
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
}: PickerProps<Person> & { group: 'clients' | 'staff' }): ReactNode {
  const [search, setSearch] = useState('');
  const list = useList('listPeople', { query: { search, group, limit } });
  return (
    <PickerSheet
      {...props}
      list={list}
      onSearch={setSearch}
      arePeople
      subtitleOf={(person) => person.email}
    />
  );
}

export function BusinessPicker(props: PickerProps<EntitySummary>): ReactNode {
  const [search, setSearch] = useState('');
  const list = useList('listEntities', { query: { search, only: 'businesses', limit } });
  return (
    <PickerSheet
      {...props}
      list={list}
      onSearch={setSearch}
      arePeople={false}
      subtitleOf={(entity) => entity.companyNumber ?? ENTITY_KIND_NAMES[entity.kind]}
    />
  );
}
