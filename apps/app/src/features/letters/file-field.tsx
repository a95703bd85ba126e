import { formatSize } from '@portal/domain';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { pickFiles } from '@/platform/pick-files';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Field } from '@/ui/form/field';
import type { FieldOf } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { prepareFiles, type ReadyFile } from '../capture/prepare-file';

/** Holds one picked file, as a `ReadyFile`. */
export function FileField<Values extends FieldValues>(
  props: FieldOf<Values> & { onPick?(file: ReadyFile): void },
): ReactNode {
  const { form, name, onPick, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { run, isBusy } = useAction();
  const file: ReadyFile | null = field.value;

  async function pick(): Promise<void> {
    const { ready, refused } = await prepareFiles(await pickFiles());
    const message = ready.length + refused.length > 1 ? 'Choose just one file.' : refused[0]?.problem;
    if (message) return form.setError(name, { message });
    if (!ready[0]) return;
    form.clearErrors();
    field.onChange(ready[0]);
    onPick?.(ready[0]);
  }

  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Row>
        <Button
          icon="file"
          label={file ? 'Change file' : 'Choose a file'}
          isBusy={isBusy}
          onPress={() => run(pick)}
        />
        {file && (
          <Text size="small" numberOfLines={2}>{`${file.name}, ${formatSize(file.bytes.length)}`}</Text>
        )}
      </Row>
    </Field>
  );
}
