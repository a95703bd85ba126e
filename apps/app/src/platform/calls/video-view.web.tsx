import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { VideoViewProps } from './types';

export function VideoView({
  stream,
  label,
  mirror,
  fit,
  onFirstFrame,
  style,
  testID,
}: VideoViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  return (
    <View role="img" aria-label={label} style={style} testID={testID}>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        onLoadedData={onFirstFrame}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: fit,
          transform: mirror ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}
