import { Stack, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { ListBesideDetail, UnlessBeside } from '../shell/list-beside-detail';
import { ConsultationsScreen } from './consultations-screen';

export function ConsultationsLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function ConsultationListLayout(): ReactNode {
  const isDetailOpen = (useSegments() as string[]).slice(-2).join('/') === '(list)/[bookingId]';
  return <ListBesideDetail list={<ConsultationsScreen />} isDetailOpen={isDetailOpen} />;
}

export function ConsultationList(): ReactNode {
  return (
    <UnlessBeside>
      <ConsultationsScreen />
    </UnlessBeside>
  );
}
