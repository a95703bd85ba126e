import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { recoverInterruptedScan } from '../capture/interrupted-scan';
import { useAddDocuments } from './add-documents';
import type { Target } from './target';

/** Android may close the app while the camera is open. The photo then goes on to the form that it was meant for. */
export function ScanRecovery(): ReactNode {
  const { begin, sheet } = useAddDocuments();
  const [lost, setLost] = useState<Target>();

  const recover = useEffectEvent(async () => {
    const scan = await recoverInterruptedScan();
    if (!scan) return;
    const target: Target = JSON.parse(scan.context);
    if (scan.file) begin(target, { step: 'describe', ready: [scan.file], refused: [] });
    else setLost(target);
  });
  useEffect(() => void recover(), []);

  if (!lost) return sheet;
  function scanAgain(target: Target): void {
    setLost(undefined);
    begin(target, { step: 'scan' });
  }
  return (
    <Sheet
      title="Your scan was interrupted"
      onClose={() => setLost(undefined)}
      footer={<Button kind="primary" icon="camera" label="Scan again" onPress={() => scanAgain(lost)} />}
    >
      <Text>The app closed before the scan was sent, so it was not kept.</Text>
    </Sheet>
  );
}
