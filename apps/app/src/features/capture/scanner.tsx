import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Camera } from '@/platform/camera';
import { askBeforeLeaving } from '@/platform/leaving';
import type { LocalFile } from '@/platform/pick-files';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SheetButtons } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { CameraHelp } from './camera-help';
import { FullSheet } from './full-sheet';
import { forgetScan, noteScan } from './interrupted-scan';
import { PageReview } from './page-review';
import type { ReadyFile } from './prepare-file';
import { MAX_PAGES } from './use-pages';
import { useScan } from './use-scan';

interface ScannerProps {
  /** What `recoverInterruptedScan` gives back if the app is ended mid-scan. It is stored as it is, so ids only. */
  context: string;
  onDone(file: ReadyFile): void;
  onPickInstead(): void;
  onClose(): void;
}

/** Photographs pages and joins them into one PDF. It is open for as long as it is mounted. */
export function Scanner({ context, onDone, onPickInstead, onClose }: ScannerProps): ReactNode {
  const { accent } = useColours();
  const scan = useScan(context);
  const [isAsking, setIsAsking] = useState(false);
  const { step, pages } = scan;
  const count = pages.all.length;
  const counted = count === 1 ? '1 page' : `${count} pages`;
  const isReviewing = step.name === 'review' || step.name === 'joining';

  const hasPages = count > 0;
  const onBack = useEffectEvent(close);
  useEffect(() => (hasPages ? askBeforeLeaving(() => onBack()) : undefined), [hasPages]);

  function leave(by: () => void): void {
    forgetScan();
    by();
  }

  function close(): void {
    if (step.name === 'preparing' || step.name === 'joining') return;
    if (count === 0) leave(onClose);
    else if (step.name === 'camera') scan.review();
    else setIsAsking(true);
  }

  function onPhotos(photos: LocalFile[]): void {
    if (photos.length === 0) close();
    else void scan.takePhotos(photos);
  }

  async function finish(): Promise<void> {
    const file = await scan.join();
    if (!file) return;
    // The note stays until the form is sent or closed, since until then the PDF is only in memory.
    noteScan({ context, hasPages });
    onDone(file);
  }

  function body(): ReactNode {
    if (step.name === 'camera') {
      return (
        <Camera
          maxPhotos={step.isRetake ? 1 : MAX_PAGES - count}
          onPhotos={onPhotos}
          onProblem={scan.reportCamera}
        />
      );
    }
    if (step.name === 'no camera') {
      return (
        <CameraHelp
          problem={step.problem}
          onRetry={() => scan.openCamera()}
          onPickInstead={() => leave(onPickInstead)}
        />
      );
    }
    if (!isReviewing)
      return <ActivityIndicator aria-label="Getting ready" color={accent} style={{ flex: 1 }} />;
    if (count > 0) return <PageReview pages={pages} onRetake={() => scan.openCamera({ isRetake: true })} />;
    return (
      <Column flex={1} justify="center">
        <EmptyState
          icon="camera"
          title="No pages yet"
          message={`Add up to ${MAX_PAGES} pages, and they become one PDF.`}
        />
      </Column>
    );
  }

  const add = (
    <Button
      label="Add page"
      icon="add"
      kind={count ? 'secondary' : 'primary'}
      onPress={() => scan.openCamera()}
    />
  );
  const use = (
    <Button label={`Use ${counted}`} kind="primary" isBusy={step.name === 'joining'} onPress={finish} />
  );
  const footer = isAsking ? (
    <>
      <Text strong role="alert">{`Discard ${counted}?`}</Text>
      <SheetButtons
        secondary={<Button label="Keep scanning" onPress={() => setIsAsking(false)} />}
        primary={<Button label="Discard" kind="danger" onPress={() => leave(onClose)} />}
      />
    </>
  ) : (
    <>
      {scan.failure && <Notice tone="bad">{scan.failure}</Notice>}
      {count === MAX_PAGES && (
        <Notice tone="muted">{`A scan holds up to ${MAX_PAGES} pages. Send any more as a second scan.`}</Notice>
      )}
      {count === 0 && add}
      {count > 0 && (count < MAX_PAGES ? <SheetButtons secondary={add} primary={use} /> : use)}
    </>
  );

  const cameraTitle =
    step.name === 'camera' && (step.isRetake ? `Retake page ${pages.index + 1}` : `Scan page ${count + 1}`);
  return (
    <FullSheet
      name="Scan"
      title={cameraTitle || (isReviewing && count > 0 ? 'Check your scan' : 'Scan')}
      closeLabel={cameraTitle && count > 0 ? 'Back to pages' : 'Close'}
      // iOS cannot present the camera until the view under it has been presented.
      onShow={() => step.name === 'opening' && scan.openCamera()}
      onClose={close}
      footer={isReviewing && footer}
    >
      {body()}
    </FullSheet>
  );
}
