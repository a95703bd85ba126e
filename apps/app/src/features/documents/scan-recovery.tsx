import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { recoverInterruptedScan } from '../capture/interrupted-scan';
import type { ReadyFile } from '../capture/prepare-file';
import { type SlotTarget, useSlotCapture } from '../id-checks/use-slot-capture';
import { useAddDocuments } from './add-documents';
import type { Target } from './target';

/** Android may close the app while the camera is open. The photo then goes on to the form or the ID slot that it was meant for. */
export function ScanRecovery(): ReactNode {
  const documents = useAddDocuments();
  const slots = useSlotCapture();
  const [lost, setLost] = useState<Target | SlotTarget>();

  /** With no file, the camera opens again. */
  function resume(target: Target | SlotTarget, file: ReadyFile | null): void {
    setLost(undefined);
    if (!('slot' in target)) {
      documents.begin(target, file ? { step: 'describe', ready: [file], refused: [] } : { step: 'scan' });
      return;
    }
    router.navigate('/id-check');
    if (file) slots.fill(target, file);
    else slots.scan(target);
  }

  const recover = useEffectEvent(async () => {
    const scan = await recoverInterruptedScan();
    if (!scan) return;
    const target: Target | SlotTarget = JSON.parse(scan.context);
    if (scan.file) resume(target, scan.file);
    else setLost(target);
  });
  useEffect(() => void recover(), []);

  if (!lost) return documents.sheet ?? slots.sheet;
  return (
    <Sheet
      title="Your scan was interrupted"
      onClose={() => setLost(undefined)}
      footer={<Button kind="primary" icon="camera" label="Scan again" onPress={() => resume(lost, null)} />}
    >
      <Text>The app closed before the scan was sent, so it was not kept.</Text>
    </Sheet>
  );
}
