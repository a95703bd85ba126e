import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MediaStream as PhoneStream, RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from './types';

export function VideoView(props: VideoViewProps): ReactNode {
  const { stream, label, mirror = false, fit, isOnTop, onFirstFrame, style, testID } = props;
  const url = (stream as unknown as PhoneStream).toURL();
  const shownUrl = useRef<string>(undefined);

  function noteFrame(): void {
    if (shownUrl.current !== url) onFirstFrame?.();
    shownUrl.current = url;
  }

  return (
    <View accessible role="img" aria-label={label} style={style} testID={testID}>
      <RTCView
        key={url}
        streamURL={url}
        mirror={mirror}
        objectFit={fit}
        zOrder={isOnTop ? 1 : 0}
        onDimensionsChange={noteFrame}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
