import { type ReactNode, useState } from 'react';
import { type LocalFile, pickFiles, pickPhotos } from '@/platform/pick-files';
import { useAction } from '@/state/use-action';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

/** A browser has one picker for everything, and a phone asks which to open. */
export function AttachButton({ onFiles }: { onFiles(files: LocalFile[]): void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const { run } = useAction();
  const pickWith = (pick: () => Promise<LocalFile[]>) => () =>
    run(async () => onFiles(await pick().finally(() => setIsAsking(false))));
  return (
    <>
      <IconButton
        label="Attach a file"
        icon="attach"
        onPress={pickPhotos ? () => setIsAsking(true) : pickWith(pickFiles)}
      />
      {isAsking && pickPhotos && (
        <Sheet title="Attach" onClose={() => setIsAsking(false)} isFlush>
          <ListRow
            title="Photo library"
            leading={<Icon name="image" colour="accent" />}
            onPress={pickWith(pickPhotos)}
          />
          <ListRow
            title="Pick PDF or photo"
            leading={<Icon name="file" colour="accent" />}
            onPress={pickWith(pickFiles)}
          />
        </Sheet>
      )}
    </>
  );
}
