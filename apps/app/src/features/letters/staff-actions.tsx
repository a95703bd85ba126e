import type { Letter } from '@portal/contract';
import { hasAnyoneSigned, isCurrentLetter, mayWithdrawLetter } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/sheet';
import { SendLetter } from './send-letter';
import { WORDS } from './wording';

export function StaffActions({ letter }: { letter: Letter }): ReactNode {
  const withdraw = useWrite('withdrawLetter');
  const { run, isBusy } = useAction();
  const [sheet, setSheet] = useState<'replace' | 'withdraw'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      {isCurrentLetter(letter) && (
        <Button icon="upload" label="New version" onPress={() => setSheet('replace')} />
      )}
      {mayWithdrawLetter(letter) && (
        <Button icon="cancelled" label="Withdraw" isBusy={isBusy} onPress={() => setSheet('withdraw')} />
      )}
      {sheet === 'replace' && (
        <SendLetter kind={letter.kind} entityId={letter.entityId} replaces={letter} onClose={close} />
      )}
      {sheet === 'withdraw' && (
        <Confirm
          title={`Withdraw “${letter.title}”?`}
          message={
            hasAnyoneSigned(letter.signers) || !letter.documentId
              ? 'Nobody will be able to sign it. It stays here as history, with any signatures already given.'
              : 'Nobody will be able to sign it. Clients can still read the PDF, so if it is the wrong file, remove that afterwards.'
          }
          confirmLabel={`Withdraw ${WORDS[letter.kind].noun}`}
          onConfirm={() => run(() => withdraw({ params: { letterId: letter.id } }))}
          onClose={close}
        />
      )}
    </>
  );
}
