import type { MoneyReview } from '@portal/contract';
import { formatDayOf } from '@portal/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import type { ApiError } from '@/state/transport';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { reviewWords } from './review-words';

interface Resolution {
  label: string;
  isKept?: boolean;
}

function resolutionsOf({ kind, currency }: MoneyReview): Resolution[] {
  if (kind === 'unconfirmed') return [{ label: 'Release the invoice' }];
  if (kind !== 'wrong_amount') return [{ label: 'Mark as dealt with' }];
  const refunded = { label: 'I have refunded it', isKept: false };
  return currency === 'GBP' ? [{ label: 'Keep it', isKept: true }, refunded] : [refunded];
}

export function ReviewItem({ review, onLeave }: { review: MoneyReview; onLeave(): void }): ReactNode {
  const send = useWrite('resolveMoneyReview');
  const isOffline = useAppSelector((state) => !state.session.isReachable);
  const [busyLabel, setBusyLabel] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const { title, advice } = reviewWords(review);

  async function resolve({ label, isKept }: Resolution): Promise<void> {
    setBusyLabel(label);
    setFailure(undefined);
    await send({ params: { reviewId: review.id }, body: { version: review.version, isKept } }).catch(
      ({ message }: ApiError) => setFailure(message),
    );
    setBusyLabel(undefined);
  }

  function openInvoice(): void {
    onLeave();
    router.navigate(`/staff/invoices/${review.invoiceId}`);
  }

  return (
    <Column padding={16} gap={8}>
      <Column>
        <Text strong>{title}</Text>
        <Text size="small" colour="muted">
          {review.entityName} · {review.invoiceNumber} · {formatDayOf(review.raisedAt)}
        </Text>
      </Column>
      <Text size="small">{advice}</Text>
      <Text size="caption" colour="muted" selectable>
        Search Stripe for {review.gatewayRef}
      </Text>
      {failure && <Notice tone="bad">{failure}</Notice>}
      <Row wrap gap={8}>
        {resolutionsOf(review).map((resolution) => (
          <Button
            key={resolution.label}
            label={resolution.label}
            isBusy={busyLabel === resolution.label}
            isDisabled={isOffline}
            onPress={() => resolve(resolution)}
          />
        ))}
        <Button
          kind="plain"
          label="Open invoice"
          fullLabel={`Open invoice ${review.invoiceNumber}`}
          onPress={openInvoice}
        />
      </Row>
      {isOffline && (
        <Text size="small" colour="muted">
          You can settle this once you’re back online.
        </Text>
      )}
    </Column>
  );
}
