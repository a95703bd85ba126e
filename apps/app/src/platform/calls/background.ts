import { AppState, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { runCallService, serviceKeepsCamera } from './call-service';
import type { CallHold, OngoingCall } from './types';

/**
 * Keeps a call going behind other apps and the lock screen, and routes its sound.
 * Call it at Join, after the devices are open, and release it after they are closed.
 */
export function holdCall(call: OngoingCall): CallHold {
  // For video this picks a headset if there is one, and otherwise the loudspeaker.
  InCallManager.start({ media: 'video' });
  const stopService = Platform.OS === 'android' ? runCallService(call) : undefined;
  let isReleased = false;
  return {
    release() {
      if (isReleased) return;
      isReleased = true;
      InCallManager.stop();
      stopService?.();
    },
  };
}

export const canChooseSpeaker: boolean = true;

/** On, as each call starts, is the loudspeaker or a headset. Off is the earpiece. */
export function setSpeaker(isOn: boolean): void {
  // Anything but a boolean gives the choice back to the system. `true` would take the sound off a headset.
  InCallManager.setForceSpeakerphoneOn(isOn ? (null as never) : false);
}

/** Reports when the system stops the camera because the app is out of sight, and when it resumes. */
export function watchCameraPause(
  _track: MediaStreamTrack,
  onChange: (isPaused: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    onChange(state === 'background' && !serviceKeepsCamera());
  });
  return () => subscription.remove();
}
