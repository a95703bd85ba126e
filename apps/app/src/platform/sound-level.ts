/** react-native-webrtc measures a microphone only while it is being sent. */
export const canMeasureSound: boolean = false;

export function watchSoundLevel(_stream: MediaStream, _onLevel: (level: number) => void): () => void {
  return () => {};
}
