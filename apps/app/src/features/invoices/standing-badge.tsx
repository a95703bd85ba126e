import type { Invoice } from '@portal/contract';
import {
  type CalendarDate,
  INVOICE_STANDING_LABELS,
  type InvoiceStanding,
  invoiceStanding,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

const LOOKS: Record<InvoiceStanding, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'accent', icon: 'calendar' },
  part_paid: { tone: 'accent', icon: 'money' },
  overdue: { tone: 'bad', icon: 'alert' },
  processing: { tone: 'warning', icon: 'clock' },
  paid: { tone: 'good', icon: 'done' },
  credited: { tone: 'muted', icon: 'undo' },
  void: { tone: 'muted', icon: 'cancelled' },
};

export function InvoiceBadge({ invoice, today }: { invoice: Invoice; today: CalendarDate }): ReactNode {
  const standing = invoiceStanding(invoice, today);
  return <Badge {...LOOKS[standing]} label={INVOICE_STANDING_LABELS[standing]} />;
}
