import type { Letter } from '@portal/contract';
import type { ReactNode } from 'react';
import type { Read } from '@/state/requests';
import { Card } from '@/ui/layout';
import { EmptyState, Loaded } from '@/ui/states';
import { useBytes, useContent } from '../documents/use-content';
import { FileViewer } from '../viewer/file-viewer';

function Pdf({ title, from }: { title: string; from: Read<Uint8Array> }): ReactNode {
  return (
    <Loaded from={from}>
      {(bytes) => <FileViewer title={title} mime="application/pdf" bytes={bytes} />}
    </Loaded>
  );
}

function SignedCopy({ letter }: { letter: Letter }): ReactNode {
  return (
    <Pdf
      title={`${letter.title}, signed copy`}
      from={useBytes('getSignedCopy', { params: { letterId: letter.id } })}
    />
  );
}

function Original({ title, documentId }: { title: string; documentId: string }): ReactNode {
  const content = useContent(documentId);
  if (content.error?.code !== 'not_found') return <Pdf title={title} from={content} />;
  return (
    <EmptyState
      icon="cancelled"
      tone="muted"
      title="The PDF has been removed"
      message="Nobody had signed it, so there is nothing to keep and nothing to do."
    />
  );
}

/** The sealed copy where there is one, and otherwise the PDF as it was sent. */
export function ReadOnlyCopy({ letter }: { letter: Letter }): ReactNode {
  const { title, documentId, signatureKey } = letter;
  if (!documentId) {
    return (
      <Card>
        <EmptyState
          icon="sign"
          tone="muted"
          title="Signed outside the portal"
          message={`${letter.sentByName} recorded this. The firm holds the letter itself.`}
        />
      </Card>
    );
  }
  return (
    <Card flex={1}>
      {signatureKey ? (
        <SignedCopy key={signatureKey} letter={letter} />
      ) : (
        <Original title={title} documentId={documentId} />
      )}
    </Card>
  );
}
