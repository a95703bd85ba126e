import { CATEGORY_NAMES, type IdSlot, londonDate, sizeProblem, taxYearOf } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { type LocalFile, pickFiles } from '@/platform/pick-files';
import { useChange, useUpload } from '@/state/outbox/use-change';
import { useOutbox } from '@/state/store';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { forgetScan } from '../capture/interrupted-scan';
import { joinPages } from '../capture/join-pages';
import { prepareFiles, type ReadyFile } from '../capture/prepare-file';
import { Scanner } from '../capture/scanner';

const MOST_PICTURES = 10;

/** It holds ids only, as it is kept on the device while the camera is open. */
export interface SlotTarget {
  entityId: string;
  slot: IdSlot;
  /** What is in the slot now, to be deleted once the new file is safe. */
  replacesId?: string;
}

export interface SlotCapture {
  scan(target: SlotTarget): void;
  pick(target: SlotTarget, picker: () => Promise<LocalFile[]>): void;
  fill(target: SlotTarget, file: ReadyFile): void;
  isPreparing: boolean;
  /** The camera, or why the last file was not added. */
  sheet: ReactNode;
}

type Step = { target: SlotTarget } & ({ name: 'scan' | 'prepare' } | { name: 'failed'; message: string });

/** Several pictures, such as the two sides of a licence, become one PDF. */
async function asOneFile(files: LocalFile[]): Promise<ReadyFile> {
  if (files.length > MOST_PICTURES) {
    for (const file of files) file.discard();
    throw new Error(`Choose up to ${MOST_PICTURES} photos of one document.`);
  }
  const { ready, refused } = await prepareFiles(files);
  if (refused[0]) throw new Error(`${refused[0].name}: ${refused[0].problem}`);
  if (ready[0] && ready.length === 1) return ready[0];
  if (ready.some(({ mime }) => mime === 'application/pdf')) {
    throw new Error('Choose one PDF, or one or more photos of the same document.');
  }
  const joined = await joinPages(ready.map((picture) => ({ ...picture, turnDegrees: 0 }))).catch(() => {
    throw new Error('These photos could not be joined. Check your connection and try again.');
  });
  const problem = sizeProblem(joined.bytes.length);
  if (problem) throw new Error(problem);
  return joined;
}

/** The way from the camera or a picker to a queued upload in an ID slot, with no form between. */
export function useSlotCapture(onFilled?: () => void): SlotCapture {
  const outbox = useOutbox();
  const upload = useUpload();
  const remove = useChange('removeDocument');
  const [step, setStep] = useState<Step>();

  function close(): void {
    forgetScan();
    setStep(undefined);
  }

  async function dropReplaced({ entityId, slot, replacesId }: SlotTarget): Promise<void> {
    if (!replacesId) return;
    // Asked now, since it may have arrived while the camera was open.
    if (await outbox.fileOf(replacesId)) return outbox.discard(replacesId);
    const label = `Remove the earlier ${CATEGORY_NAMES[slot]}`;
    await remove({ params: { documentId: replacesId } }, { entityId, label, done: 'Replaced' });
  }

  async function fill(target: SlotTarget, getFile: () => Promise<ReadyFile | null>): Promise<void> {
    const { entityId, slot } = target;
    try {
      const file = await getFile();
      if (!file) return;
      const taxYear = taxYearOf(londonDate(new Date()));
      await upload({ entityId, category: slot, title: CATEGORY_NAMES[slot], taxYear }, file);
    } catch (error) {
      setStep({ name: 'failed', target, message: (error as Error).message });
      return;
    }
    close();
    onFilled?.();
    // If staff have just opened the old one it stays on file, and the newer one still takes the slot.
    await dropReplaced(target).catch(() => undefined);
  }

  function pick(target: SlotTarget, picker: () => Promise<LocalFile[]>): void {
    fill(target, async () => {
      const files = await picker();
      if (files.length === 0) return null;
      setStep({ name: 'prepare', target });
      return asOneFile(files);
    });
  }

  function fillWith(target: SlotTarget, file: ReadyFile): void {
    setStep({ name: 'prepare', target });
    fill(target, async () => file);
  }

  function sheet(): ReactNode {
    if (step?.name === 'scan') {
      return (
        <Scanner
          context={JSON.stringify(step.target)}
          onDone={(file) => fillWith(step.target, file)}
          onPickInstead={() => pick(step.target, pickFiles)}
          onClose={close}
        />
      );
    }
    if (step?.name !== 'failed') return null;
    return (
      <Sheet
        title="Nothing was added"
        onClose={close}
        footer={
          <Button kind="primary" label="Pick another file" onPress={() => pick(step.target, pickFiles)} />
        }
      >
        <Notice tone="bad">{step.message}</Notice>
      </Sheet>
    );
  }

  return {
    scan: (target) => setStep({ name: 'scan', target }),
    pick,
    fill: fillWith,
    isPreparing: step?.name === 'prepare',
    sheet: sheet(),
  };
}
