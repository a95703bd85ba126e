import type { Thread } from '@portal/contract';
import { isStaff, type Role } from '@portal/domain';
import { ownName } from '../switcher/current-entity';

export function threadsPath(role: Role): string {
  return isStaff(role) ? '/staff/messages' : '/messages';
}

export function entityNameOf({ entityName: name, entityKind: kind }: Thread, role: Role): string {
  return isStaff(role) ? name : ownName({ name, kind });
}

/** Who, besides the reader and the staff, can read a thread. */
export function otherClientsIn({ members }: Thread, userId: string): string[] {
  return members.filter((member) => !member.isStaff && member.id !== userId).map(({ name }) => name);
}
