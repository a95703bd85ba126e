import type { Document, Obligation } from '@portal/contract';
import { isCurrentLetter, isStaff, LETTER_CATEGORIES, LETTER_KINDS } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Card, Divided, Row } from '@/ui/layout';
import { LetterRow } from './letter-row';
import { SendLetter } from './send-letter';
import { standingOf } from './standing';
import { letterPath, WORDS } from './wording';

/** The approvals that a deadline waits for. Staff can ask for one here. */
export function ObligationApprovals({ obligation }: { obligation: Obligation }): ReactNode {
  const { id: obligationId, entityId, status, action } = obligation;
  const letters = useList('listLetters', { params: { entityId }, query: { obligationId } }).data;
  const current = letters?.filter(isCurrentLetter) ?? [];
  const [isSending, setIsSending] = useState(false);
  const mayAsk =
    isStaff(useIdentity().role) && status !== 'done' && action === 'file' && letters && current.length === 0;
  return (
    <>
      {current.length > 0 && (
        <Card>
          <Divided items={current}>{(letter) => <LetterRow letter={letter} />}</Divided>
        </Card>
      )}
      {mayAsk && (
        <Row>
          <Button icon="sign" label={WORDS.approval.send} onPress={() => setIsSending(true)} />
        </Row>
      )}
      {isSending && (
        <SendLetter
          kind="approval"
          entityId={entityId}
          obligationId={obligationId}
          onClose={() => setIsSending(false)}
        />
      )}
    </>
  );
}

/** On a letter or a report: where its signing stands, or for staff the way to ask for it. */
export function DocumentSigning({ document }: { document: Document }): ReactNode {
  const { id: documentId, entityId, category, mime, isFirmOnly } = document;
  const { role, userId } = useIdentity();
  const [isSending, setIsSending] = useState(false);
  const letters = useList('listLetters', { params: { entityId }, query: { documentId } }).data;
  const outdated = useList('listLetters', { params: { entityId }, query: {} }).data?.find(
    ({ newerDocumentId }) => newerDocumentId === documentId,
  );
  const kind = LETTER_KINDS.find((known) => LETTER_CATEGORIES[known] === category);
  if (!kind || !letters) return null;

  const [latest] = letters;
  const standing = latest && standingOf(latest, userId);
  const maySend =
    isStaff(role) && mime === 'application/pdf' && !isFirmOnly && !letters.some(isCurrentLetter);
  return (
    <>
      {latest && standing && (
        <Button
          kind={standing.tone === 'warning' ? 'primary' : 'secondary'}
          icon={standing.icon}
          label={standing.label}
          href={letterPath(role, latest)}
        />
      )}
      {maySend && (
        <Button kind="primary" icon="sign" label={WORDS[kind].send} onPress={() => setIsSending(true)} />
      )}
      {isSending && (
        <SendLetter
          kind={kind}
          entityId={entityId}
          document={document}
          replaces={outdated}
          onClose={() => setIsSending(false)}
        />
      )}
    </>
  );
}
