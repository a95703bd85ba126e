import type { Letter } from '@portal/contract';
import { fileNameFor, hasAnyoneSigned, isCurrentLetter, signedCopyName } from '@portal/domain';
import type { ReactNode } from 'react';
import { DownloadButton } from '../documents/download';

export function Downloads({ letter }: { letter: Letter }): ReactNode {
  const { id: letterId, title, documentId, signatureKey, signers } = letter;
  const isKept = isCurrentLetter(letter) || hasAnyoneSigned(signers);
  return (
    <>
      {signatureKey && (
        <DownloadButton
          label="Signed copy"
          fullLabel="Download the signed copy"
          route="getSignedCopy"
          input={{ params: { letterId } }}
          fileName={signedCopyName(letter)}
        />
      )}
      {documentId && isKept && (
        <DownloadButton
          label="Original"
          fullLabel="Download the original"
          route="getContent"
          input={{ params: { documentId } }}
          fileName={fileNameFor(title, 'application/pdf')}
        />
      )}
    </>
  );
}
