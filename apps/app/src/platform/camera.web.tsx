import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { browserFile } from './browser-file';
import type { CameraProps, CameraSettings } from './camera.types';

export const cameraSettings: CameraSettings = {
  advice:
    'To scan a document, open this site’s settings from the icon beside the address bar, and allow the camera.',
};

/** Each of these is a wish, which a camera meets as nearly as it can. */
const REAR_CAMERA: MediaTrackConstraints = { facingMode: 'environment', width: 2560, height: 1920 };

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });
}

function turnOff(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function currentFrame(video: HTMLVideoElement): Promise<File> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 })], 'Photo');
}

/** A live view with a shutter. The camera is on for as long as this is mounted. */
export function Camera({ onPhotos, onProblem }: CameraProps): ReactNode {
  const colours = useColours();
  const video = useRef<HTMLVideoElement>(null);
  const shutter = useRef<View>(null);
  const [isLive, setIsLive] = useState(false);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', () => report('unavailable'));
      },
      (error: Error) => video.current && report(error.name === 'NotAllowedError' ? 'refused' : 'unavailable'),
    );
    return () => void opening.then(turnOff, () => {});
  }, []);

  useEffect(() => {
    if (isLive) shutter.current?.focus();
  }, [isLive]);

  function takePhoto(): void {
    if (!video.current) return;
    video.current.pause();
    setIsLive(false);
    currentFrame(video.current).then(
      (frame) => onPhotos([browserFile(frame)]),
      () => onProblem('unavailable'),
    );
  }

  return (
    <Column flex={1} style={{ backgroundColor: colours.brand }}>
      <Column flex={1}>
        <video
          ref={video}
          aria-label="What the camera sees"
          autoPlay
          muted
          playsInline
          onPlaying={() => setIsLive(true)}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
        />
      </Column>
      <Column align="center" gap={12} padding={16}>
        <Text size="small" colour="onBrandMuted" centred>
          Lay the page flat, in good light, and fill the frame.
        </Text>
        <Column
          padding={4}
          style={[styles.ring, { borderColor: colours.onBrand, opacity: isLive ? 1 : 0.4 }]}
        >
          <Touchable
            {...{ ref: shutter }}
            aria-label="Take photo"
            disabled={!isLive}
            onPress={takePhoto}
            ground="onBrand"
            hoverGround="onBrandMuted"
            box={styles.shutter}
          >
            <Icon name="camera" colour="brand" size={24} />
          </Touchable>
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: 40 },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: 8,
  },
});
