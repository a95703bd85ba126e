import { Linking, Platform } from 'react-native';
import { mediaDevices, permissions } from 'react-native-webrtc';
import type { CameraSettings } from '../camera.types';
import { askForCallExtras } from './call-service';
import { cameraConstraints } from './constraints';
import { captureOf } from './phone-capture';
import type { Capture, DeviceOutcome, Devices, Facing } from './types';

export const deviceSettings: CameraSettings = {
  advice: 'Allow this app to use the microphone and camera in Settings.',
  open: () => void Linking.openSettings(),
};

async function countCameras(): Promise<number> {
  const devices = (await mediaDevices.enumerateDevices()) as MediaDeviceInfo[];
  return devices.filter(({ kind }) => kind === 'videoinput').length;
}

export async function openMicrophone(): Promise<DeviceOutcome> {
  try {
    if (!(await permissions.request({ name: 'microphone' }))) return { outcome: 'denied' };
    if (Platform.OS === 'android') await askForCallExtras();
    return { outcome: 'opened', capture: captureOf(await mediaDevices.getUserMedia({ audio: true })) };
  } catch {
    return { outcome: 'failed' };
  }
}

export async function openCamera(facing: Facing): Promise<DeviceOutcome> {
  try {
    if (!(await permissions.request({ name: 'camera' }))) return { outcome: 'denied' };
    if ((await countCameras()) === 0) return { outcome: 'missing' };
    const stream = await mediaDevices.getUserMedia({ video: cameraConstraints(facing) });
    return { outcome: 'opened', capture: captureOf(stream) };
  } catch {
    return { outcome: 'failed' };
  }
}

/** Opens the microphone and the front camera. Either works without the other. */
export async function openDevices(): Promise<Devices> {
  return { microphone: await openMicrophone(), camera: await openCamera('user') };
}

export async function canFlipCamera(): Promise<boolean> {
  return (await countCameras()) > 1;
}

/** Use the capture that comes back, which may be a new one. After a problem the old one is closed. */
export async function flipCamera(camera: Capture, facing: Facing): Promise<DeviceOutcome> {
  try {
    await camera.track.applyConstraints(cameraConstraints(facing));
    return { outcome: 'opened', capture: camera };
  } catch {
    camera.close();
    return { outcome: 'failed' };
  }
}
