import { isStaff, type Role } from '@portal/domain';

export function homeOf(role: Role | undefined): string {
  if (!role) return '/sign-in';
  return isStaff(role) ? '/staff' : '/dashboard';
}
