import { formatDate, priceLines, REPEAT_INTERVAL_LABELS } from '@portal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Facts } from '@/ui/section';
import { Text } from '@/ui/text';
import { Party } from '../detail/particulars';
import { LineItems, Totals } from '../priced-lines';
import type { Draft, InvoiceDefaults } from './draft';

function timing(
  draft: Draft,
  { today, isVatRegistered }: InvoiceDefaults,
): Record<string, string | false | null> {
  if (draft.interval === 'once') {
    return {
      'Tax point': isVatRegistered && draft.taxPoint !== today && formatDate(draft.taxPoint),
      Due: formatDate(draft.dueDate),
    };
  }
  return {
    Repeats: REPEAT_INTERVAL_LABELS[draft.interval],
    'Next invoice': draft.nextOn === today ? 'Today' : formatDate(draft.nextOn),
    'None after': draft.endsOn && formatDate(draft.endsOn),
    'Days to pay': String(draft.paymentTermsDays),
  };
}

/** What confirming will do, and the button's name for it. */
export function consequence(draft: Draft, { today }: InvoiceDefaults): { warning: string; label: string } {
  if (draft.interval === 'once') {
    return {
      label: 'Issue invoice',
      warning: 'The client sees it at once. It can be voided or credited, but never changed.',
    };
  }
  return draft.nextOn === today
    ? {
        label: 'Issue and repeat',
        warning: 'Today’s is issued at once and never changes. The rest can be changed or stopped.',
      }
    : {
        label: 'Save schedule',
        warning: 'Each is issued on its day. Until then it can be changed or stopped.',
      };
}

/** The field that had the focus is hidden by now, so the keyboard and screen readers carry on from here. */
function takeFocus(view: View | null): void {
  view?.focus();
}

export function Review({ draft, defaults }: { draft: Draft; defaults: InvoiceDefaults }): ReactNode {
  const priced = priceLines(draft.lines, defaults.isVatRegistered);
  return (
    <View
      ref={takeFocus}
      role="region"
      aria-label="The invoice"
      tabIndex={0}
      style={{ gap: 16, outlineWidth: 0 }}
    >
      <Notice tone="accent">{consequence(draft, defaults).warning}</Notice>
      <Card>
        <Row padding={16}>
          <Party label="To" name={defaults.customerName} address={draft.billingAddress} />
        </Row>
        <Divider />
        <Facts facts={timing(draft, defaults)} />
        <Divider />
        <LineItems lines={priced.lines} />
        <Divider />
        <Column padding={16} gap={12}>
          <Totals priced={priced} />
          {draft.note !== '' && <Text size="small">{draft.note}</Text>}
        </Column>
      </Card>
    </View>
  );
}
