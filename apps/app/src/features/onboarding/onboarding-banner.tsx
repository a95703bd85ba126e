import type { ReactNode } from 'react';

export function OnboardingBanner(): ReactNode {
  return null;
}
