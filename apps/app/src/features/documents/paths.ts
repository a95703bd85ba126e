import { isStaff, type Role } from '@portal/domain';

export type Shelf = 'documents' | 'reports';

/** The address of a list. Each of its documents is under it, by id. */
export function shelfPath(role: Role, entityId: string, shelf: Shelf): string {
  return isStaff(role) ? `/staff/entities/${entityId}/${shelf}` : `/${shelf}`;
}
