export const ROLES = ['client', 'accountant', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  client: 'Client',
  accountant: 'Accountant',
  admin: 'Admin',
};

export function isStaff(role: Role): boolean {
  return role !== 'client';
}
