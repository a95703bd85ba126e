import { ROLES } from '@portal/domain';
import { deviceStorage } from '@/platform/device-storage';
import type { Identity } from './session-slice';

export function identityText(identity: Identity | null): string | null {
  return identity && `${identity.role} ${identity.userId}`;
}

export function rememberedIdentity(): Identity | null {
  const [roleText, userId] = deviceStorage.get('identity')?.split(' ') ?? [];
  const role = ROLES.find((known) => known === roleText);
  return role && userId ? { role, userId } : null;
}
