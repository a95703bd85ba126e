/** A slow camera keeps two calls' worth of encoding cheap. The rest lets two tabs on loopback find each other. */
export const CALL_ARGS = [
  '--use-fake-device-for-media-stream=fps=5',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

/**
 * Runs in the page before the app. It keeps each peer connection, asks for small pictures,
 * and can send TURN traffic to another port.
 */
export function watchConnections(turnPort?: number) {
  const redirect = (config) =>
    turnPort
      ? {
          ...config,
          iceServers: config.iceServers.map((server) => ({ ...server, urls: `turn:127.0.0.1:${turnPort}` })),
        }
      : config;
  if (!navigator.mediaDevices) return;
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = ({ audio, video }) =>
    open({ audio, video: video && { ...video, width: 320, height: 180 } });
  const share = navigator.mediaDevices.getDisplayMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getDisplayMedia = () => share({ video: { width: 640, frameRate: 5 } });
  window.connections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(config) {
      super(redirect(config));
      window.connections.push(this);
    }
    setConfiguration(config) {
      super.setConfiguration(redirect(config));
    }
  };
}

/** Runs in the page: what its newest connection has received, and what is being played. */
export async function measureCall() {
  const connection = window.connections.at(-1);
  const stats = await connection.getStats();
  const all = [...stats.values()];
  const inbound = (kind) => all.find((entry) => entry.type === 'inbound-rtp' && entry.kind === kind) ?? {};
  const pair = stats.get(all.find(({ type }) => type === 'transport')?.selectedCandidatePairId);
  const players = [...document.querySelectorAll('audio')].filter((audio) => !audio.paused && !audio.muted);
  return {
    isHidden: document.hidden,
    connectionCount: window.connections.length,
    iceName: /a=ice-ufrag:(\S+)/.exec(connection.localDescription?.sdp)?.[1],
    route: [pair?.localCandidateId, pair?.remoteCandidateId].map((id) => stats.get(id)?.candidateType),
    playerCount: players.length,
    // It rises only while sound, as opposed to silence, is being played.
    soundEnergy: inbound('audio').totalAudioEnergy ?? 0,
    audioPackets: inbound('audio').packetsReceived ?? 0,
    frames: inbound('video').framesDecoded ?? 0,
  };
}
