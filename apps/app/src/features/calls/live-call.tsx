import type { ReactNode } from 'react';
import { canChooseSpeaker } from '@/platform/calls/background';
import { canShareScreen, ScreenPicker } from '@/platform/calls/screen';
import type { ScreenProblem } from '@/platform/calls/types';
import { useAppDispatch } from '@/state/store';
import { type Toast, toastChanged } from '@/state/toast-slice';
import { CallFrame } from './call-frame';
import { Control, Controls } from './controls';
import type { Call } from './current-call';
import { DeviceProblems } from './device-problems';
import type { LocalMedia } from './local-media';
import { Tiles } from './tiles';
import { useWatched } from './use-watched';

const NOT_SHARED: Record<ScreenProblem, Toast> = {
  refused: { message: 'Your screen is not being shared', isFailure: false },
  unavailable: { message: 'This device can’t share its screen', isFailure: true },
  failed: { message: 'Your screen could not be shared. Try again.', isFailure: true },
};

function ShareControl({ media }: { media: LocalMedia }): ReactNode {
  const { screen, isAskingToShare } = useWatched(media.state);
  const dispatch = useAppDispatch();

  async function share(): Promise<void> {
    const problem = await media.startSharing();
    if (problem) dispatch(toastChanged(NOT_SHARED[problem]));
  }

  return screen ? (
    <Control
      icon="stopSharing"
      label="Stop"
      fullLabel="Stop sharing"
      look="marked"
      onPress={() => media.stopSharing()}
    />
  ) : (
    <Control
      icon="shareScreen"
      label="Share"
      fullLabel="Share screen"
      isBusy={isAskingToShare}
      onPress={share}
    />
  );
}

export function LiveCall({ call }: { call: Call }): ReactNode {
  const { media, service } = call;
  const { isOnSpeaker } = useWatched(media.state);
  return (
    <CallFrame booking={call.booking} otherName={call.otherName}>
      <Tiles call={call} />
      <DeviceProblems media={media} onDismiss={() => media.forgetCameraProblem()} />
      <Controls media={media}>
        {canShareScreen() && <ShareControl media={media} />}
        {canChooseSpeaker && (
          <Control
            icon="speaker"
            label="Speaker"
            fullLabel={isOnSpeaker ? 'Turn speaker off' : 'Turn speaker on'}
            look={isOnSpeaker ? 'usual' : 'marked'}
            onPress={() => media.toggleSpeaker()}
          />
        )}
        <Control icon="hangUp" label="Leave" look="danger" onPress={() => service.leave()} />
      </Controls>
      <ScreenPicker />
    </CallFrame>
  );
}
