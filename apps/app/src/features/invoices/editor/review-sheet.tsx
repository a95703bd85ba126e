import { formatDate, type PricedLines, REPEAT_INTERVAL_LABELS } from '@portal/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/ui/button';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Facts } from '@/ui/section';
import { Sheet, SheetButtons } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Party } from '../detail/particulars';
import { LineItems, Totals } from '../priced-lines';
import type { Draft, InvoiceDefaults } from './draft';

/** The button appears where "Review" was, so a double tap would issue the invoice unread. */
const DOUBLE_TAP_MS = 400;

function timing(draft: Draft, { today }: InvoiceDefaults): Record<string, string | false | null> {
  if (draft.interval === 'once') {
    return {
      'Tax point': draft.taxPoint !== today && formatDate(draft.taxPoint),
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

function consequence(draft: Draft, { today }: InvoiceDefaults): { warning: string; label: string } {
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

interface ReviewSheetProps {
  draft: Draft;
  priced: PricedLines;
  defaults: InvoiceDefaults;
  onConfirm(): Promise<void>;
  onBack(): void;
}

export function ReviewSheet({ draft, priced, defaults, onConfirm, onBack }: ReviewSheetProps): ReactNode {
  const [stage, setStage] = useState<'opening' | 'ready' | 'sending'>('opening');
  useEffect(() => {
    const timer = setTimeout(() => setStage((now) => (now === 'opening' ? 'ready' : now)), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const { warning, label } = consequence(draft, defaults);
  // Once it has set off, going back would let it be edited while the first version is being issued.
  const back = (): void => void (stage !== 'sending' && onBack());

  function confirm(): void {
    setStage('sending');
    onConfirm();
  }

  const footer = (
    <Column gap={12} style={stage === 'opening' && { pointerEvents: 'none' }}>
      <Text size="small" colour="muted">
        {warning}
      </Text>
      <SheetButtons
        secondary={<Button label="Back" onPress={back} />}
        primary={<Button kind="primary" label={label} isBusy={stage === 'sending'} onPress={confirm} />}
      />
    </Column>
  );
  return (
    <Sheet title="Check before issuing" onClose={back} footer={footer}>
      <Card role="region" aria-label="The invoice" tabIndex={0}>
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
    </Sheet>
  );
}
