import { useRead } from '@/state/requests';
import type { Option } from '@/ui/chips';

export function useStaffOptions(): Option<string>[] {
  const staff = useRead('listPeople', { query: { group: 'staff', limit: 500 } }).data?.items ?? [];
  return staff.map(({ id, name }) => ({ value: id, label: name }));
}
