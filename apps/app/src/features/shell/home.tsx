import { isStaff } from '@portal/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/state/store';

export function GoHome(): ReactNode {
  const role = useAppSelector((state) => state.session.identity?.role);
  if (!role) return <Redirect href="/sign-in" />;
  return <Redirect href={isStaff(role) ? '/staff' : '/dashboard'} />;
}
