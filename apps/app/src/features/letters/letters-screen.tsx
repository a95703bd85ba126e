import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useList, useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { useCurrentEntity } from '../switcher/current-entity';
import { LetterRow } from './letter-row';
import { SendLetter } from './send-letter';
import { SignedElsewhereForm } from './signed-offline';

function LetterList({ entityId, advice }: { entityId: string; advice: string }): ReactNode {
  return (
    <LongList
      list={useList('listLetters', { params: { entityId }, query: {} })}
      empty={<EmptyState icon="sign" title="No letters yet" message={advice} />}
      searchKey={entityId}
    >
      {(letter) => <LetterRow letter={letter} />}
    </LongList>
  );
}

export function ClientLettersScreen(): ReactNode {
  return (
    <Screen title="Letters and approvals" maxWidth={840} hasOwnScroll>
      <Loaded from={useCurrentEntity()}>
        {({ id }) => (
          <LetterList
            entityId={id}
            advice="When your firm sends a letter to sign or a report to approve, it appears here."
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function StaffLettersScreen(): ReactNode {
  const { entityId } = useLocalSearchParams<{ entityId: string }>();
  const entity = useRead('getEntity', { params: { entityId } });
  const [sheet, setSheet] = useState<'send' | 'elsewhere'>();
  const close = (): void => setSheet(undefined);
  const actions = entity.data && (
    <>
      <Button label="Signed elsewhere" onPress={() => setSheet('elsewhere')} />
      <Button kind="primary" icon="send" label="Send a letter" onPress={() => setSheet('send')} />
    </>
  );
  return (
    <Screen
      title="Letters and approvals"
      back={{ label: entity.data?.name ?? 'Back', href: `/staff/entities/${entityId}` }}
      actions={actions}
      maxWidth={840}
      hasOwnScroll
    >
      <LetterList
        entityId={entityId}
        advice="Send the engagement letter as a PDF, or record that it was signed elsewhere. To have a report approved, open it under Reports."
      />
      {sheet === 'send' && <SendLetter kind="engagement" entityId={entityId} onClose={close} />}
      {sheet === 'elsewhere' && <SignedElsewhereForm entityId={entityId} onClose={close} />}
    </Screen>
  );
}
