import type { ReactNode } from 'react';
import { deviceSettings } from '@/platform/calls/devices';
import type { DeviceProblem } from '@/platform/calls/types';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import type { LocalMedia, MediaState } from './local-media';
import { useWatched } from './use-watched';

const TITLES: Record<DeviceProblem, (device: string) => string> = {
  denied: (device) => `The ${device} is not allowed`,
  missing: (device) => `No ${device} was found`,
  failed: (device) => `The ${device} isn’t working`,
};

const ADVICE: Record<DeviceProblem, string> = {
  denied: deviceSettings.advice,
  missing: 'If you have one, plug it in and check again.',
  failed: 'Check that it is plugged in and that no other app is using it.',
};

function explain({
  microphoneProblem,
  cameraProblem,
}: MediaState): { title: string; message: string } | null {
  const problems = [...new Set([microphoneProblem, cameraProblem])].filter((problem) => problem !== null);
  if (problems.length === 0) return null;
  const title = [
    microphoneProblem && TITLES[microphoneProblem]('microphone'),
    cameraProblem && TITLES[cameraProblem]('camera'),
  ];
  const effect = microphoneProblem
    ? 'You can listen, but you won’t be heard.'
    : 'The call works with sound only.';
  return {
    title: title.filter(Boolean).join('. '),
    message: [effect, ...problems.map((problem) => ADVICE[problem])].join(' '),
  };
}

interface DeviceProblemsProps {
  media: LocalMedia;
  /** Offered when only the camera is at fault. */
  onDismiss?(): void;
}

/** Says what is wrong with the microphone or camera, what that means for the call, and how to put it right. */
export function DeviceProblems({ media, onDismiss }: DeviceProblemsProps): ReactNode {
  const state = useWatched(media.state);
  const words = explain(state);
  if (!words) return null;
  const isDenied = [state.microphoneProblem, state.cameraProblem].includes('denied');
  return (
    <Column role="alert">
      <Notice tone="warning" icon={state.microphoneProblem ? 'noMicrophone' : 'noVideo'} title={words.title}>
        {words.message}
      </Notice>
      <Row wrap gap={0}>
        <Button kind="plain" label="Check again" onPress={() => media.retry()} />
        {isDenied && deviceSettings.open && (
          <Button kind="plain" label="Open Settings" onPress={deviceSettings.open} />
        )}
        {onDismiss && !state.microphoneProblem && <Button kind="plain" label="Dismiss" onPress={onDismiss} />}
      </Row>
    </Column>
  );
}
