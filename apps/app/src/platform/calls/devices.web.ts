import type { CameraSettings } from '../camera.types';
import { captureOfTrack } from './browser-capture';
import { cameraConstraints } from './constraints';
import type { Capture, DeviceOutcome, DeviceProblem, Devices, Facing } from './types';

export const deviceSettings: CameraSettings = {
  advice:
    'Open this site’s settings from the icon beside the address bar, and allow the microphone and camera.',
};

const PROBLEMS: Record<string, DeviceProblem> = { NotAllowedError: 'denied', NotFoundError: 'missing' };

function opened([track]: MediaStreamTrack[]): DeviceOutcome {
  return track ? { outcome: 'opened', capture: captureOfTrack(track) } : { outcome: 'missing' };
}

async function open(constraints: MediaStreamConstraints): Promise<DeviceOutcome> {
  try {
    return opened((await navigator.mediaDevices.getUserMedia(constraints)).getTracks());
  } catch (error) {
    return { outcome: PROBLEMS[(error as Error).name] ?? 'failed' };
  }
}

export function openMicrophone(): Promise<DeviceOutcome> {
  return open({ audio: true });
}

export function openCamera(facing: Facing): Promise<DeviceOutcome> {
  return open({ video: cameraConstraints(facing) });
}

export async function openDevices(): Promise<Devices> {
  try {
    const both = await navigator.mediaDevices.getUserMedia({ audio: true, video: cameraConstraints('user') });
    return { microphone: opened(both.getAudioTracks()), camera: opened(both.getVideoTracks()) };
  } catch {
    // Asking for both shows one prompt, but its failure does not say which device is at fault.
    return { microphone: await openMicrophone(), camera: await openCamera('user') };
  }
}

export async function canFlipCamera(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  // Two webcams on a desk do not face opposite ways, and say nothing of where they face.
  return devices.some(
    (device) =>
      device.kind === 'videoinput' &&
      (device as InputDeviceInfo).getCapabilities?.().facingMode?.includes('environment'),
  );
}

export function flipCamera(camera: Capture, facing: Facing): Promise<DeviceOutcome> {
  // Many phones cannot run both cameras at once.
  camera.close();
  return openCamera(facing);
}
