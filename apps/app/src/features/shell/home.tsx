import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/state/store';
import { homeOf } from './home-of';

export function GoHome(): ReactNode {
  const role = useAppSelector((state) => state.session.identity?.role);
  return <Redirect href={homeOf(role)} />;
}
