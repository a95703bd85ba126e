import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { useColours } from '@/ui/theme';
import type { CameraProps, CameraSettings } from './camera.types';
import { localFile } from './local-file';

export const cameraSettings: CameraSettings = {
  advice: 'To scan a document, allow this app to use the camera in Settings.',
  open: () => void Linking.openSettings(),
};

async function photograph(maxPhotos: number): Promise<string[]> {
  try {
    const { scannedImages } = await DocumentScanner.scanDocument({ maxNumDocuments: maxPhotos });
    return scannedImages ?? [];
  } catch {
    // Finding page edges needs Google Play services on Android, and a recent device on iOS.
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return (assets ?? []).map(({ uri }) => uri);
  }
}

/** Opens the system's scanner over the app as soon as it is mounted. */
export function Camera({ maxPhotos, onPhotos, onProblem }: CameraProps): ReactNode {
  const open = useEffectEvent(async () => {
    try {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return onProblem('refused');
      onPhotos((await photograph(maxPhotos)).map((uri) => localFile(uri, 'Photo')));
    } catch {
      onProblem('unavailable');
    }
  });
  useEffect(() => void open(), []);
  return (
    <ActivityIndicator aria-label="Opening the camera" color={useColours().accent} style={{ flex: 1 }} />
  );
}
