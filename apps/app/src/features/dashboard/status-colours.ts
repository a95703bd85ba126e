import type { ObligationStatus } from '@portal/domain';
import type { Tone } from '@/ui/theme';

export const STATUS_TONES: Record<ObligationStatus, Tone> = {
  done: 'good',
  pending: 'accent',
  overdue: 'bad',
};
