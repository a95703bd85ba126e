import { type InputOf, routes } from '@portal/contract';
import type { ComponentProps, ReactNode } from 'react';
import { saveFile } from '@/platform/save-file';
import { useSession } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import type { FileRoute } from './use-content';

interface Download<Name extends FileRoute> {
  route: Name;
  input: InputOf<Name>;
  fileName: string;
}

/** Fetches a file and hands it to the person, as the first type that its route gives. It rejects with an `ApiError`. */
export function useDownload(): <Name extends FileRoute>(download: Download<Name>) => Promise<void> {
  const session = useSession();
  return async ({ route, input, fileName }) => {
    const { data, error } = await session.call(route, input);
    if (error) throw error;
    await saveFile(fileName, routes[route as FileRoute].gives[0], data as Uint8Array);
  };
}

export function DownloadButton<Name extends FileRoute>(
  props: Download<Name> & Pick<ComponentProps<typeof Button>, 'label' | 'fullLabel' | 'kind'>,
): ReactNode {
  const { route, input, fileName, ...button } = props;
  const download = useDownload();
  const { run, isBusy } = useAction();
  return (
    <Button
      {...button}
      icon="download"
      isBusy={isBusy}
      onPress={() => run(() => download({ route, input, fileName }))}
    />
  );
}
