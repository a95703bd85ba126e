import type { LocalFile } from './local-file.types';

/** `unavailable` is a camera that is missing, broken or in use by another app. */
export type CameraProblem = 'refused' | 'unavailable';

export interface CameraProps {
  /** How many pages are wanted. The scanner on iOS cannot be told, and may give more. */
  maxPhotos: number;
  /** Called once, and with no photos if the person backs out. */
  onPhotos(photos: LocalFile[]): void;
  onProblem(problem: CameraProblem): void;
}

export interface CameraSettings {
  advice: string;
  /** A browser has no way to open its settings. */
  open?(): void;
}
