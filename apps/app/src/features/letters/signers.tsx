import type { Letter, LetterSigner } from '@portal/contract';
import { formatDate, isStaff, mayAddLetterSigner, SIGNER_STATE_NAMES } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useIdentity } from '@/state/store';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { shelfPath } from '../documents/paths';
import { ChooseSigner, SignerMenu } from './signer-changes';
import { londonMoment, WORDS } from './wording';

function progressOf({ kind, status }: Letter, signer: LetterSigner): string {
  const { waiting, signed, declined } = SIGNER_STATE_NAMES[kind];
  const { state, method, signedAt, signedOn, declinedAt } = signer;
  if (method === 'paper' && signedOn) return `${signed} on paper, ${formatDate(signedOn)}`;
  if (signedAt) return `${signed} ${londonMoment(signedAt)}`;
  if (state === 'declined' && declinedAt) return `${declined} ${londonMoment(declinedAt)}`;
  if (status !== 'sent') return `Not ${signed.toLowerCase()}`;
  return signer.isLinked ? waiting : 'No longer has access';
}

export function Signers({ letter }: { letter: Letter }): ReactNode {
  const { role } = useIdentity();
  const [isAdding, setIsAdding] = useState(false);
  const [chosen, setChosen] = useState<LetterSigner>();
  const mayChange = isStaff(role) && letter.status === 'sent';

  const row = (signer: LetterSigner): ReactNode => (
    <ListRow
      title={signer.name}
      subtitle={progressOf(letter, signer)}
      leading={<Avatar name={signer.name} isPerson />}
      trailing={signer.state === 'signed' && <Icon name="done" colour={letter.closedAt ? 'muted' : 'good'} />}
      action={
        mayChange &&
        signer.state !== 'signed' && (
          <IconButton label={`Options for ${signer.name}`} icon="more" onPress={() => setChosen(signer)} />
        )
      }
    >
      {signer.declineReason && <Text size="small" selectable>{`“${signer.declineReason}”`}</Text>}
      {signer.scanDocumentId && (
        <Row style={{ marginLeft: -12 }}>
          <Button
            kind="plain"
            label="See the scan"
            href={`${shelfPath(role, letter.entityId, 'documents')}/${signer.scanDocumentId}`}
          />
        </Row>
      )}
    </ListRow>
  );

  return (
    <Section
      title={WORDS[letter.kind].signers}
      action={
        isStaff(role) &&
        mayAddLetterSigner(letter) && (
          <Button
            kind="plain"
            icon="add"
            label="Add"
            fullLabel="Add a signer"
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <Divided items={letter.signers.map((signer) => ({ ...signer, id: signer.userId }))}>
        {(signer) => row(signer)}
      </Divided>
      {isAdding && <ChooseSigner letter={letter} onClose={() => setIsAdding(false)} />}
      {chosen && <SignerMenu letter={letter} signer={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
