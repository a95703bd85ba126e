import { setSpeaker, watchCameraPause } from '@/platform/calls/background';
import { canFlipCamera, flipCamera, openCamera, openDevices, openMicrophone } from '@/platform/calls/devices';
import { captureScreen } from '@/platform/calls/screen';
import type { Capture, DeviceOutcome, DeviceProblem, Facing, ScreenProblem } from '@/platform/calls/types';
import type { CallService, Outgoing } from './call-service';
import { Watched } from './watched';

export interface MediaState {
  /** True until the first answer from the devices. */
  isChecking: boolean;
  microphone: Capture | null;
  microphoneProblem: DeviceProblem | null;
  isMuted: boolean;
  camera: Capture | null;
  cameraProblem: DeviceProblem | null;
  facing: Facing;
  canFlip: boolean;
  isCameraPaused: boolean;
  screen: Capture | null;
  isAskingToShare: boolean;
  /** On a phone: the loudspeaker or a headset, and not the earpiece. */
  isOnSpeaker: boolean;
}

type Device = 'microphone' | 'camera';

function outgoingOf({ microphone, isMuted, camera, isCameraPaused, screen }: MediaState): Outgoing {
  const cameraState = isCameraPaused ? 'paused' : 'camera';
  const video = screen ? 'screen' : camera ? cameraState : 'off';
  return { audio: microphone, video: screen ?? camera, presence: { isMuted: isMuted || !microphone, video } };
}

/** This person's microphone, camera and screen, from the device check until the call ends. */
export class LocalMedia {
  readonly state = new Watched<MediaState>({
    isChecking: true,
    microphone: null,
    microphoneProblem: null,
    isMuted: false,
    camera: null,
    cameraProblem: null,
    facing: 'user',
    canFlip: false,
    isCameraPaused: false,
    screen: null,
    isAskingToShare: false,
    isOnSpeaker: true,
  });
  readonly #closing = new AbortController();
  #lastChange: Promise<void> = Promise.resolve();
  #lastSend: Promise<void> = Promise.resolve();
  #stopWatchingPause: (() => void) | undefined;

  /** Keeps a service sending whatever is open, until the returned function is called. */
  feed(service: CallService): () => void {
    const send = (): void => {
      this.#lastSend = service.send(outgoingOf(this.state.get()));
    };
    send();
    return this.state.subscribe(send);
  }

  open(): void {
    this.#inTurn(async () => {
      const { microphone, camera } = await openDevices();
      this.#adopt('microphone', microphone);
      await this.#adoptCamera(camera);
      this.state.update({ isChecking: false });
    });
  }

  /** Asks again for each device that had a problem. */
  retry(): void {
    this.#inTurn(async ({ microphoneProblem, cameraProblem, facing }) => {
      if (microphoneProblem) this.#adopt('microphone', await openMicrophone());
      if (cameraProblem) await this.#adoptCamera(await openCamera(facing));
    });
  }

  /** Takes effect at once, whatever else is waiting: nobody is heard after pressing Mute. */
  toggleMicrophone(): void {
    const { microphone, microphoneProblem, isMuted } = this.state.get();
    if (microphone) microphone.track.enabled = isMuted;
    this.state.update({ isMuted: !microphoneProblem && !isMuted });
    if (!microphoneProblem) return;
    this.#inTurn(async (now) => {
      if (!now.microphone) this.#adopt('microphone', await openMicrophone());
    });
  }

  /** Off releases the camera, so that its light goes out. */
  toggleCamera(): void {
    this.#inTurn(async ({ camera, facing }) => {
      if (!camera) return this.#adoptCamera(await openCamera(facing));
      this.#stopWatchingPause?.();
      this.state.update({ camera: null, isCameraPaused: false });
      await this.#closeOnceUnused(camera);
    });
  }

  flip(): void {
    this.#inTurn(async ({ camera, facing: before }) => {
      if (!camera) return;
      const facing = before === 'user' ? 'environment' : 'user';
      const flipped = await flipCamera(camera, facing);
      if (flipped.outcome === 'opened') this.state.update({ facing });
      await this.#adoptCamera(flipped);
    });
  }

  toggleSpeaker(): void {
    const isOnSpeaker = !this.state.get().isOnSpeaker;
    setSpeaker(isOnSpeaker);
    this.state.update({ isOnSpeaker });
  }

  /** For someone who has chosen to go on without a camera. The problem returns if they try it again. */
  forgetCameraProblem(): void {
    this.state.update({ cameraProblem: null });
  }

  /** Resolves to why there is no share, if there is none. Everything else carries on meanwhile. */
  async startSharing(): Promise<ScreenProblem | undefined> {
    if (this.state.get().isAskingToShare) return undefined;
    this.state.update({ isAskingToShare: true });
    const result = await captureScreen({ onStopped: () => this.stopSharing(), signal: this.#closing.signal });
    this.state.update({
      isAskingToShare: false,
      screen: result.outcome === 'started' ? result.capture : null,
    });
    return result.outcome === 'started' || this.#closing.signal.aborted ? undefined : result.outcome;
  }

  stopSharing(): void {
    const { screen } = this.state.get();
    this.state.update({ screen: null });
    if (screen) void this.#closeOnceUnused(screen);
  }

  close(): void {
    this.#closing.abort();
    this.#stopWatchingPause?.();
    const { microphone, camera, screen } = this.state.get();
    this.state.update({ microphone: null, camera: null, screen: null });
    for (const capture of [screen, camera, microphone]) capture?.close();
  }

  /** On a phone, closing a capture frees the track under a connection that may still be sending it. */
  async #closeOnceUnused(capture: Capture): Promise<void> {
    await this.#lastSend;
    capture.close();
  }

  #adopt(device: Device, result: DeviceOutcome): void {
    const capture = result.outcome === 'opened' ? result.capture : null;
    // The person may have left while the system was asking them.
    if (this.#closing.signal.aborted) {
      capture?.close();
      return;
    }
    if (capture && capture !== this.state.get()[device]) {
      if (device === 'microphone') capture.track.enabled = !this.state.get().isMuted;
      capture.track.addEventListener('ended', () => {
        capture.close();
        if (capture === this.state.get()[device]) this.#adopt(device, { outcome: 'failed' });
      });
    }
    this.state.update({ [device]: capture, [`${device}Problem`]: capture ? null : result.outcome });
  }

  async #adoptCamera(result: DeviceOutcome): Promise<void> {
    this.#stopWatchingPause?.();
    this.#adopt('camera', result);
    const { camera } = this.state.get();
    if (!camera) return;
    this.#stopWatchingPause = watchCameraPause(camera.track, (isCameraPaused) =>
      this.state.update({ isCameraPaused }),
    );
    this.state.update({ isCameraPaused: false, canFlip: await canFlipCamera() });
  }

  #inTurn(change: (state: MediaState) => Promise<void>): void {
    this.#lastChange = this.#lastChange
      .then(() => (this.#closing.signal.aborted ? undefined : change(this.state.get())))
      .catch(console.warn);
  }
}
