import type { Letter } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useAppSelector } from '@/state/store';
import { Button } from '@/ui/button';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useContent } from '../documents/use-content';
import { FileViewer } from '../viewer/file-viewer';
import { DeclineForm, SignForm } from './sign-forms';
import { useHash } from './use-hash';
import { WORDS } from './wording';

interface Gate {
  isReachable: boolean;
  hash: string | undefined;
  hasReachedEnd: boolean;
}

/** Why signing is not open yet, or null once it is. */
function whyShut(letter: Letter, { isReachable, hash, hasReachedEnd }: Gate): string | null {
  const { noun, sign } = WORDS[letter.kind];
  const verb = sign.toLowerCase();
  if (hash && hash !== letter.docHash) {
    return `This ${noun} has changed since it was sent, so you cannot ${verb} it. Ask your firm to send it again.`;
  }
  if (!isReachable) return `You can ${verb} once you are back online.`;
  if (!hasReachedEnd) return `Scroll to the end to ${verb}.`;
  return hash ? null : `Checking the ${noun}…`;
}

/** The letter, above a bar whose button opens only once its end has been shown and its hash agrees. */
export function LetterToSign({ letter, documentId }: { letter: Letter; documentId: string }): ReactNode {
  const words = WORDS[letter.kind];
  const content = useContent(documentId);
  const hash = useHash(content.data);
  const [readToEnd, setReadToEnd] = useState<Uint8Array>();
  const [sheet, setSheet] = useState<'sign' | 'decline'>();
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const hasReachedEnd = readToEnd !== undefined && readToEnd === content.data;
  const reason = whyShut(letter, { isReachable, hash, hasReachedEnd });
  const close = (): void => setSheet(undefined);

  return (
    <Card flex={1}>
      <Column flex={1}>
        <Loaded from={content}>
          {(bytes) => (
            <FileViewer
              title={letter.title}
              mime="application/pdf"
              bytes={bytes}
              onEnd={() => setReadToEnd(bytes)}
            />
          )}
        </Loaded>
      </Column>
      <Divider />
      <Row wrap padding={12} justify="flex-end" style={{ rowGap: 8 }}>
        <Text role="status" size="small" colour="muted" style={{ flexGrow: 1, flexBasis: 110 }}>
          {reason ?? `Ready to ${words.sign.toLowerCase()}.`}
        </Text>
        <Row gap={8}>
          <Button
            kind="plain"
            label={words.decline}
            isDisabled={!isReachable}
            onPress={() => setSheet('decline')}
          />
          <Button
            kind="primary"
            icon="sign"
            label={words.sign}
            isDisabled={reason !== null}
            onPress={() => setSheet('sign')}
          />
        </Row>
      </Row>
      {sheet === 'sign' && hash && <SignForm letter={letter} docHash={hash} onClose={close} />}
      {sheet === 'decline' && <DeclineForm letter={letter} onClose={close} />}
    </Card>
  );
}
