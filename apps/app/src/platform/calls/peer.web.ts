export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  return new RTCPeerConnection(configuration);
}

export function createStream(tracks: MediaStreamTrack[]): MediaStream {
  return new MediaStream(tracks);
}

/** Plays the other side's voice, whichever screen is open, until the returned function is called. */
export function playRemoteAudio(stream: MediaStream): () => void {
  const audio = document.createElement('audio');
  audio.autoplay = true;
  audio.srcObject = stream;
  document.body.append(audio);
  return () => {
    audio.srcObject = null;
    audio.remove();
  };
}
