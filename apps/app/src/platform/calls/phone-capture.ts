import type { MediaStream as PhoneStream } from 'react-native-webrtc';
import type { Capture } from './types';

export function captureOf(phoneStream: PhoneStream): Capture {
  const stream = phoneStream as unknown as MediaStream;
  const [track] = stream.getTracks();
  if (!track) throw new Error('The device gave no track.');
  let isClosed = false;
  return {
    track,
    stream,
    close() {
      if (isClosed) return;
      isClosed = true;
      phoneStream.release();
    },
  };
}
