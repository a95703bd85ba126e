import type { Letter } from '@portal/contract';
import { fileNameFor } from '@portal/domain';
import type { ReactNode } from 'react';
import { saveFile } from '@/platform/save-file';
import { useSession } from '@/state/store';
import type { Result } from '@/state/transport';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';

function Download(props: { label: string; title: string; load(): Promise<Result<Uint8Array>> }): ReactNode {
  const { run, isBusy } = useAction();
  async function save(): Promise<void> {
    const { data, error } = await props.load();
    if (error) throw error;
    await saveFile(fileNameFor(props.title, 'application/pdf'), 'application/pdf', data);
  }
  return (
    <Button
      icon="download"
      label={props.label}
      fullLabel={`Download the ${props.label.toLowerCase()}`}
      isBusy={isBusy}
      onPress={() => run(save)}
    />
  );
}

export function Downloads({ letter }: { letter: Letter }): ReactNode {
  const { id: letterId, title, documentId, signatureKey } = letter;
  const session = useSession();
  return (
    <>
      {signatureKey && (
        <Download
          label="Signed copy"
          title={`${title} (signed)`}
          load={() => session.call('getSignedCopy', { params: { letterId } })}
        />
      )}
      {documentId && (
        <Download
          label="Original"
          title={title}
          load={() => session.call('getContent', { params: { documentId } })}
        />
      )}
    </>
  );
}
