import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Card, Divided } from '@/ui/layout';
import { Prompt } from '@/ui/prompt';
import { Sheet } from '@/ui/sheet';
import { LetterRow } from './letter-row';

/** On a client's dashboard. Engagement letters are the onboarding banner's to show. */
export function ApprovalsToGive(): ReactNode {
  const { userId } = useIdentity();
  const waiting = useList('listWaitingLetters', { query: {} }).data?.filter(
    ({ kind, signers }) =>
      kind === 'approval' && signers.some((signer) => signer.userId === userId && signer.state === 'waiting'),
  );
  if (!waiting?.length) return null;
  return (
    <Card>
      <Divided items={waiting}>{(letter) => <LetterRow letter={letter} namesEntity />}</Divided>
    </Card>
  );
}

/** On Staff Home: what was declined or queried, or has lost a signer. */
export function LettersToReview(): ReactNode {
  const letters = useList('listWaitingLetters', { query: {} });
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const items = letters.data ?? [];
  if (items.length === 0) return null;
  const count = `${items.length}${letters.hasMore ? '+' : ''}`;
  return (
    <>
      <Prompt
        icon="question"
        label={
          items.length === 1
            ? '1 letter or report needs your answer'
            : `${count} letters or reports need your answer`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Declined, queried or stuck" onClose={close} isFlush>
          <Divided items={items}>
            {(letter) => <LetterRow letter={letter} namesEntity onPress={close} />}
          </Divided>
          {letters.hasMore && <Button kind="plain" label="Show more" onPress={letters.loadMore} />}
        </Sheet>
      )}
    </>
  );
}
