import type { WorkFilters } from '@portal/contract';
import { type CalendarDate, OBLIGATION_TYPES, OBLIGATION_WORDING } from '@portal/domain';
import { memo, type ReactNode, useCallback } from 'react';
import { Row } from '@/ui/layout';
import { SearchBar } from '@/ui/search-bar';
import { Select } from '@/ui/select';
import { useWidth } from '@/ui/theme';
import { DueFilter } from './due-filter';
import { useStaffOptions } from './use-staff-options';
import type { ChangeFilters } from './use-work-filters';

const TYPES = [
  { value: undefined, label: 'All types' },
  ...OBLIGATION_TYPES.map((value) => ({ value, label: OBLIGATION_WORDING[value].name })),
];

const ACTIONS = [
  { value: undefined, label: 'File or pay' },
  { value: 'file', label: 'To file' },
  { value: 'pay', label: 'To pay' },
  { value: 'tax_return', label: 'Yearly tax returns' },
] as const;

const ACCOUNTANTS = [
  { value: undefined, label: 'Everyone' },
  { value: 'me', label: 'Mine' },
  { value: 'none', label: 'Unassigned' },
];

interface FilterBarProps {
  filters: WorkFilters;
  today: CalendarDate;
  onChange: ChangeFilters;
}

export const FilterBar = memo(function FilterBar({ filters, today, onChange }: FilterBarProps): ReactNode {
  const accountants = [...ACCOUNTANTS, ...useStaffOptions()];
  if (!accountants.some(({ value }) => value === filters.accountant)) {
    accountants.push({ value: filters.accountant, label: 'One accountant' });
  }
  const onSearch = useCallback((text: string) => onChange({ search: text || undefined }), [onChange]);
  const lit = (name: keyof WorkFilters): 'on' | 'off' => (filters[name] ? 'on' : 'off');
  return (
    <SearchBar
      label="Search by client"
      initialText={filters.search}
      onSearch={onSearch}
      autoFocus={useWidth().isWide}
    >
      <Row gap={8}>
        <Select
          label="Type"
          options={TYPES}
          value={filters.type}
          filter={lit('type')}
          onChange={(type) => onChange({ type })}
        />
        <Select
          label="Accountant"
          options={accountants}
          value={filters.accountant}
          filter={lit('accountant')}
          onChange={(accountant) => onChange({ accountant })}
        />
        <DueFilter dates={filters} today={today} onChange={onChange} />
        <Select
          label="Task"
          options={ACTIONS}
          value={filters.action}
          filter={lit('action')}
          onChange={(action) => onChange({ action })}
        />
      </Row>
    </SearchBar>
  );
});
