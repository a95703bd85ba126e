import type { Letter, LetterSigner } from '@portal/contract';
import { hasEveryoneSigned } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Avatar } from '@/ui/avatar';
import { Icon, type IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { SectionNote } from '@/ui/section';
import { Confirm, Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { PaperSignatureForm } from './signed-offline';
import { WORDS } from './wording';

interface ChangeProps {
  letter: Letter;
  onClose(): void;
}

export function ChooseSigner({
  letter,
  insteadOf,
  onClose,
}: ChangeProps & { insteadOf?: LetterSigner }): ReactNode {
  const entity = useRead('getEntity', { params: { entityId: letter.entityId } });
  const add = useWrite('addLetterSigner');
  const { run } = useAction();

  function choose(userId: string): void {
    onClose();
    run(() => add({ params: { letterId: letter.id, userId }, body: { insteadOfId: insteadOf?.userId } }));
  }

  return (
    <Sheet title={insteadOf ? `Instead of ${insteadOf.name}` : 'Add a signer'} onClose={onClose} isFlush>
      <Loaded from={entity}>
        {({ clients }) => {
          const others = clients.filter(({ id }) => !letter.signers.some(({ userId }) => userId === id));
          return others.length === 0 ? (
            <SectionNote>{`Everyone linked to ${letter.entityName} is named already. An admin can link another client.`}</SectionNote>
          ) : (
            others.map(({ id, name, email }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={email}
                leading={<Avatar name={name} isPerson />}
                onPress={() => choose(id)}
              />
            ))
          );
        }}
      </Loaded>
    </Sheet>
  );
}

/** What staff can do about one signer who has not signed. */
export function SignerMenu({ letter, signer, onClose }: ChangeProps & { signer: LetterSigner }): ReactNode {
  const [step, setStep] = useState<'paper' | 'change' | 'remove'>();
  const askAgain = useWrite('addLetterSigner');
  const remove = useWrite('removeLetterSigner');
  const { run } = useAction();
  const params = { letterId: letter.id, userId: signer.userId };
  const others = letter.signers.filter(({ userId }) => userId !== signer.userId);
  const { noun } = WORDS[letter.kind];

  if (step === 'paper') return <PaperSignatureForm letter={letter} signer={signer} onClose={onClose} />;
  if (step === 'change') return <ChooseSigner letter={letter} insteadOf={signer} onClose={onClose} />;
  if (step === 'remove') {
    return (
      <Confirm
        title={`Take ${signer.name} off this ${noun}?`}
        message={
          hasEveryoneSigned(others)
            ? `Everyone else has signed, so the ${noun} will then be complete.`
            : 'Signatures already given are kept.'
        }
        confirmLabel="Take off"
        onConfirm={() => run(() => remove({ params }))}
        onClose={onClose}
      />
    );
  }

  const option = (title: string, icon: IconName, onPress: () => void): ReactNode => (
    <ListRow title={title} leading={<Icon name={icon} colour="accent" />} onPress={onPress} />
  );
  return (
    <Sheet title={signer.name} onClose={onClose} isFlush>
      {signer.state === 'declined' &&
        option('Ask again', 'send', () => run(() => askAgain({ params, body: {} }).then(onClose)))}
      {option('Record a paper signature', 'sign', () => setStep('paper'))}
      {option('Ask someone else instead', 'people', () => setStep('change'))}
      {others.length > 0 && option(`Take off this ${noun}`, 'remove', () => setStep('remove'))}
    </Sheet>
  );
}
