import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { Prompt } from '@/ui/prompt';
import { Sheet } from '@/ui/sheet';
import { LetterRow } from './letter-row';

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
