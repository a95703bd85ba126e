import { CATEGORY_NAMES, formatSize, isStaff, titleFromFileName } from '@portal/domain';
import { type ReactNode, useRef } from 'react';
import { useUpload } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { useAppSelector, useIdentity } from '@/state/store';
import { useToast } from '@/state/use-action';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import type { ReadyFile } from '../capture/prepare-file';
import { FilingFields, filing } from './filing-fields';
import type { Target } from './target';

interface UploadFormProps {
  target: Target;
  files: readonly ReadyFile[];
  /** Says which files were left out, and why. */
  children: ReactNode;
  onClose(): void;
}

function FiledByRequest({ target: { entityId, category, taxYear } }: { target: Target }): ReactNode {
  const name = useRead('getEntity', { params: { entityId } }).data?.name;
  const label = isStaff(useIdentity().role) ? ' It will be shown as uploaded by you for the client.' : '';
  return (
    <Text size="small" colour="muted">
      {`Filed${name ? ` for ${name}` : ''} under ${CATEGORY_NAMES[category]}, ${taxYear}.${label}`}
    </Text>
  );
}

export function UploadForm({ target, files, children, onClose }: UploadFormProps): ReactNode {
  const { obligationId, requestItemId, ...place } = target;
  const upload = useUpload();
  const toast = useToast();
  const isReachable = useAppSelector((state) => state.session.isReachable);
  // If the device runs out of room part way, sending again must not queue the first files twice.
  const queued = useRef(new Set<ReadyFile>()).current;

  const form = useForm({
    schema: filing.refine(
      ({ category }) => category !== 'report' || files.every(({ mime }) => mime === 'application/pdf'),
      {
        path: ['category'],
        error: 'A report must be a PDF.',
      },
    ),
    defaults: { ...place, titles: files.map(({ name }) => titleFromFileName(name)) },
    async onSubmit({ titles, ...details }) {
      for (const [index, file] of files.entries()) {
        if (!queued.has(file))
          await upload({ ...details, obligationId, requestItemId, title: titles[index] ?? file.name }, file);
        queued.add(file);
      }
      if (!isReachable) toast('Saved on this device. It will be sent when you are back online.');
      onClose();
    },
  });
  const isPublishing = form.watch('category') === 'report' && !form.watch('isFirmOnly');
  const isSingle = files.length === 1;

  return (
    <FormSheet
      title={isSingle ? 'Add a document' : `Add ${files.length} documents`}
      form={form}
      submitLabel={isPublishing ? 'Publish' : 'Send'}
      onClose={onClose}
      isPrecious
    >
      {children}
      {files.map((file, index) => (
        <TextField
          key={index}
          form={form}
          name={`titles.${index}`}
          label={isSingle ? 'Title' : `Title ${index + 1}`}
          hint={`${file.mime === 'application/pdf' ? 'PDF' : 'Picture'}, ${formatSize(file.bytes.length)}`}
        />
      ))}
      {requestItemId ? (
        <FiledByRequest target={target} />
      ) : (
        <FilingFields form={form} isEntityFixed={obligationId !== undefined} />
      )}
    </FormSheet>
  );
}
