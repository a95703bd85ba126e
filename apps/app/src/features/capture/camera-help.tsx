import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { cameraSettings } from '@/platform/camera';
import type { CameraProblem } from '@/platform/camera.types';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { EmptyState } from '@/ui/states';

export const CAMERA_PROBLEMS: Record<CameraProblem, { title: string; message: string }> = {
  refused: { title: 'The camera is not allowed', message: cameraSettings.advice },
  unavailable: {
    title: 'No camera is available',
    message: 'This device has no camera that we can use, or another app is using it.',
  },
};

interface CameraHelpProps {
  problem: CameraProblem;
  onRetry(): void;
  onPickInstead(): void;
}

export function CameraHelp({ problem, onRetry, onPickInstead }: CameraHelpProps): ReactNode {
  return (
    <ScrollView role="alert" contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
      <EmptyState icon="noCamera" tone="warning" {...CAMERA_PROBLEMS[problem]}>
        <Column gap={8}>
          <Button kind="primary" icon="file" label="Pick a file instead" onPress={onPickInstead} />
          {problem === 'refused' && cameraSettings.open && (
            <Button label="Open Settings" onPress={cameraSettings.open} />
          )}
          <Button kind="plain" label="Try again" onPress={onRetry} />
        </Column>
      </EmptyState>
    </ScrollView>
  );
}
