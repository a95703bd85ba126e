import { type ReactNode, useMemo, useState } from 'react';
import { Image } from 'react-native';
import { pickFiles, pickPhotos } from '@/platform/pick-files';
import { api, tagsChanged } from '@/state/api';
import { useWrite } from '@/state/requests';
import { useAppDispatch, useSession } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';
import { prepareFiles } from '../capture/prepare-file';
import { useBytes } from '../documents/use-content';

/** Shown on white in either theme, as it is on paper. */
function Preview(): ReactNode {
  const { onBrand: backgroundColor, hairline: borderColor } = useColours();
  const { data } = useBytes('getFirmLogo', {});
  const uri = useMemo(
    () =>
      data && `data:image/png;base64,${btoa(Array.from(data, (byte) => String.fromCharCode(byte)).join(''))}`,
    [data],
  );
  return (
    <Column
      padding={12}
      style={{ height: 104, backgroundColor, borderColor, borderWidth: 1, borderRadius: RADIUS.control }}
    >
      {uri && (
        <Image source={{ uri }} aria-label="The firm’s logo" resizeMode="contain" style={{ flex: 1 }} />
      )}
    </Column>
  );
}

export function FirmLogo({ logoId }: { logoId: string | null }): ReactNode {
  const session = useSession();
  const dispatch = useAppDispatch();
  const remove = useWrite('removeFirmLogo');
  const { run, isBusy } = useAction();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);

  async function choose(): Promise<void> {
    const { ready, refused } = await prepareFiles(await (pickPhotos ?? pickFiles)());
    const [file] = ready;
    if (refused[0]) throw new Error(refused[0].problem);
    if (!file) return;
    if (ready.length > 1 || file.mime === 'application/pdf')
      throw new Error('Choose one picture, as a PNG or JPEG.');
    const upload = { ...file, onProgress() {}, signal: new AbortController().signal };
    const { error } = await session.call('uploadFirmLogo', {}, { upload });
    if (error) throw error;
    dispatch(api.util.invalidateTags(tagsChanged('uploadFirmLogo')));
    toast('Logo saved');
  }

  return (
    <Section title="Logo">
      <Column padding={16} gap={12}>
        {logoId && <Preview key={logoId} />}
        <Text size="small" colour="muted">
          A PNG or JPEG, printed at the top of new invoices.
        </Text>
        <Row wrap gap={8}>
          <Button
            icon="image"
            label={logoId ? 'Change logo' : 'Add a logo'}
            isBusy={isBusy}
            onPress={() => run(choose)}
          />
          {logoId && (
            <Button kind="plain" label="Remove" fullLabel="Remove logo" onPress={() => setIsAsking(true)} />
          )}
        </Row>
      </Column>
      {isAsking && (
        <Confirm
          title="Remove the logo?"
          message="New invoices will have none. Those already issued keep theirs."
          confirmLabel="Remove"
          onConfirm={() => run(() => remove({}))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
}
