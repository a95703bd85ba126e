import { RTCPeerConnection as PhoneConnection, MediaStream as PhoneStream } from 'react-native-webrtc';

// react-native-webrtc follows the standard's behaviour, but declares types of its own.

export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  return new (PhoneConnection as unknown as typeof RTCPeerConnection)(configuration);
}

export function createStream(tracks: MediaStreamTrack[]): MediaStream {
  return new (PhoneStream as unknown as typeof MediaStream)(tracks);
}

/** A phone plays every audio track that it receives. */
export function playRemoteAudio(_stream: MediaStream): () => void {
  return () => {};
}
