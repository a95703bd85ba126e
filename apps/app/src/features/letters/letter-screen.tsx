import type { Letter } from '@portal/contract';
import { isStaff, LETTER_KIND_NAMES, maySignLetter } from '@portal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { type Read, useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { shelfPath } from '../documents/paths';
import { NextStep } from '../onboarding/next-step';
import { useFollowEntity } from '../switcher/follow-entity';
import { Downloads } from './downloads';
import { LetterToSign } from './letter-to-sign';
import { ReadOnlyCopy } from './read-only-copy';
import { Signers } from './signers';
import { StaffActions } from './staff-actions';
import { LetterBadge, particularsOf } from './standing';
import { letterPath, lettersPath } from './wording';

const ASIDE_WIDTH = 340;
const PHONE_VIEWER_HEIGHT = 520;

interface OpenedProps {
  letter: Letter;
  listHref: string;
}

function subtitleOf(letter: Letter): string {
  return `${letter.entityName} · ${particularsOf(letter)}`;
}

function About({ letter }: { letter: Letter }): ReactNode {
  const { role, userId } = useIdentity();
  const { replacedById, newerDocumentId, entityId } = letter;
  const hasSigned = letter.signers.some((signer) => signer.userId === userId && signer.state === 'signed');
  return (
    <Column gap={20}>
      {hasSigned && letter.kind === 'engagement' && <NextStep afterHref={letterPath(role, letter)} />}
      {newerDocumentId && (
        <Notice tone="warning">
          {isStaff(role)
            ? 'This report was published again, so no approval of it counts. Ask for approval of the newer one, or rename that if it is a different report.'
            : 'Your firm has published this report again, so no approval of it counts. They will ask you about the newer one.'}
        </Notice>
      )}
      <Row wrap gap={8}>
        {newerDocumentId && (
          <Button
            kind="primary"
            label="Open the newer version"
            href={`${shelfPath(role, entityId, 'reports')}/${newerDocumentId}`}
          />
        )}
        {replacedById && (
          <Button
            kind="primary"
            label="Open the new version"
            href={letterPath(role, { id: replacedById, entityId })}
          />
        )}
        <Downloads letter={letter} />
        {isStaff(role) && <StaffActions letter={letter} />}
      </Row>
      {letter.signers.length > 0 && <Signers letter={letter} />}
    </Column>
  );
}

/** While it is being read on a phone, the letter has all but one row of the screen and the rest waits in a sheet. */
function ReadingHeader({ letter, listHref }: OpenedProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row gap={4} padding={4}>
      <IconButton label="Back to letters" icon="back" onPress={() => router.dismissTo(listHref)} />
      <Heading level={1} size="body" numberOfLines={2} style={{ flex: 1 }}>
        {letter.title}
      </Heading>
      <Button kind="plain" label="Details" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={LETTER_KIND_NAMES[letter.kind]} onClose={() => setIsOpen(false)}>
          <Text colour="muted">{subtitleOf(letter)}</Text>
          <About letter={letter} />
        </Sheet>
      )}
    </Row>
  );
}

function Opened({ letter, listHref }: OpenedProps): ReactNode {
  const { isVeryWide } = useWidth();
  const { documentId } = letter;
  const isToSign = maySignLetter(letter, useIdentity().userId) && documentId !== null;
  const fillsScreen = documentId !== null && (isVeryWide || isToSign);
  const isStacked = !fillsScreen;
  return (
    <Screen
      title={letter.title}
      subtitle={subtitleOf(letter)}
      back={{ label: 'Letters', href: listHref }}
      actions={<LetterBadge letter={letter} />}
      slimHeader={isToSign && !isVeryWide && <ReadingHeader letter={letter} listHref={listHref} />}
      maxWidth={fillsScreen ? 1400 : 840}
      hasOwnScroll={fillsScreen}
    >
      {isStacked && <About letter={letter} />}
      <Row
        gap={24}
        align="stretch"
        style={
          fillsScreen ? { flex: 1, marginBottom: 4 } : documentId !== null && { height: PHONE_VIEWER_HEIGHT }
        }
      >
        <Column flex={1}>
          {isToSign ? (
            <LetterToSign letter={letter} documentId={documentId} />
          ) : (
            <ReadOnlyCopy letter={letter} />
          )}
        </Column>
        {fillsScreen && isVeryWide && (
          <ScrollView style={{ width: ASIDE_WIDTH, flexGrow: 0 }}>
            <About letter={letter} />
          </ScrollView>
        )}
      </Row>
    </Screen>
  );
}

function LetterScreen(props: { letter: Read<Letter>; listHref: string }): ReactNode {
  const { letter, listHref } = props;
  if (letter.data) return <Opened key={letter.data.id} letter={letter.data} listHref={listHref} />;
  return (
    <Screen title="Letter" back={{ label: 'Letters', href: listHref }}>
      <Loaded from={letter}>{() => null}</Loaded>
    </Screen>
  );
}

export function ClientLetterScreen(): ReactNode {
  const { letterId } = useLocalSearchParams<{ letterId: string }>();
  const letter = useRead('getLetter', { params: { letterId } });
  useFollowEntity(letter.data?.entityId, '/letters');
  return <LetterScreen letter={letter} listHref="/letters" />;
}

export function StaffLetterScreen(): ReactNode {
  const { letterId, entityId } = useLocalSearchParams<{ letterId: string; entityId: string }>();
  const letter = useRead('getLetter', { params: { letterId } });
  return <LetterScreen letter={letter} listHref={lettersPath(useIdentity().role, entityId)} />;
}
