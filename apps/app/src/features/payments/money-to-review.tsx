import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { Prompt } from '@/ui/prompt';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { ReviewItem } from './review-item';

/** One line on Staff Home for card payments that need a person, and nothing when none does. */
export function MoneyToReview(): ReactNode {
  const { data: reviews = [], hasMore, loadMore } = useList('listMoneyReviews', { query: {} });
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const count = `${hasMore ? 'Over ' : ''}${reviews.length}`;

  return (
    <>
      {reviews.length > 0 && (
        <Prompt
          icon="money"
          label={reviews.length === 1 ? '1 payment needs a look' : `${count} payments need a look`}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet
          title="Payments to review"
          onClose={close}
          isFlush
          footer={hasMore && <Button label="Show more" onPress={loadMore} />}
        >
          <Divided items={reviews}>{(review) => <ReviewItem review={review} onLeave={close} />}</Divided>
          {reviews.length === 0 && (
            <EmptyState icon="done" tone="good" title="All dealt with" message="No payment needs a look." />
          )}
        </Sheet>
      )}
    </>
  );
}
