import { formatSize, MAX_FILE_BYTES } from '@portal/domain';
import { useEffect, useState } from 'react';
import type { CameraProblem } from '@/platform/camera.types';
import { loadPdfWriter } from '@/platform/pdf-writer';
import type { LocalFile } from '@/platform/pick-files';
import { CAMERA_PROBLEMS } from './camera-help';
import { noteScan } from './interrupted-scan';
import { joinPages } from './join-pages';
import { preparePages, type ReadyFile } from './prepare-file';
import { MAX_PAGES, type ScannedPages, usePages } from './use-pages';

type Step =
  | { name: 'opening' | 'preparing' | 'review' | 'joining' }
  | { name: 'camera'; isRetake: boolean }
  | { name: 'no camera'; problem: CameraProblem };

interface Scan {
  step: Step;
  pages: ScannedPages;
  /** What went wrong with the last thing tried. The pages are always kept. */
  failure: string | null;
  openCamera(options?: { isRetake: boolean }): void;
  takePhotos(photos: LocalFile[]): Promise<void>;
  reportCamera(problem: CameraProblem): void;
  review(): void;
  join(): Promise<ReadyFile | null>;
}

/** The steps of one scan, from the first photo to the PDF. */
export function useScan(context: string): Scan {
  const pages = usePages();
  const [step, setStep] = useState<Step>({ name: 'opening' });
  const [failure, setFailure] = useState<string | null>(null);
  const hasPages = pages.all.length > 0;

  // Fetched while the person aims the camera. If that fails, joining tries again and says so.
  useEffect(() => void loadPdfWriter().catch(() => {}), []);

  function review(problem: string | null = null): null {
    setFailure(problem);
    setStep({ name: 'review' });
    return null;
  }

  async function takePhotos(photos: LocalFile[]): Promise<void> {
    const isRetake = step.name === 'camera' && step.isRetake;
    setStep({ name: 'preparing' });
    const { ready, refused } = await preparePages(photos);
    if (ready.length > 0) (isRetake ? pages.replace : pages.add)(ready);
    review(refused[0] ? `A page was left out. ${refused[0].problem}` : null);
  }

  async function join(): Promise<ReadyFile | null> {
    const extra = pages.all.length - MAX_PAGES;
    if (extra > 0)
      return review(
        `A scan holds up to ${MAX_PAGES} pages. Remove ${extra}, and send the rest as a second scan.`,
      );
    setStep({ name: 'joining' });
    const file = await joinPages(pages.all).catch(() => null);
    if (!file)
      return review(
        'The PDF could not be made. Your pages are still here. Check your connection and try again.',
      );
    if (file.bytes.length <= MAX_FILE_BYTES) return file;
    const size = formatSize(file.bytes.length);
    return review(
      `These pages come to ${size}, and the most we can take is 20 MB. Remove some, and send them as a second scan.`,
    );
  }

  return {
    step,
    pages,
    failure,
    takePhotos,
    join,
    review: () => void review(),
    openCamera({ isRetake } = { isRetake: false }): void {
      noteScan({ context, hasPages });
      setStep({ name: 'camera', isRetake });
    },
    reportCamera(problem): void {
      if (hasPages) review(CAMERA_PROBLEMS[problem].message);
      else setStep({ name: 'no camera', problem });
    },
  };
}
