import { device } from './device';
import { Emitter, MediaStream, Track } from './media';

const later = (step) => setTimeout(step, 0);

/**
 * Follows the standard's signalling states, and connects once an offer has been answered.
 * No media flows, and its descriptions are only lists of `m=` and `a=msid:` lines.
 */
export class RTCPeerConnection extends Emitter {
  signalingState = 'stable';
  connectionState = 'new';
  iceConnectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  transceivers = [];
  remoteStreams = new Map();
  candidates = [];
  iceRestarts = 0;
  needsOffer = false;

  constructor(configuration = {}) {
    super();
    this.configuration = configuration;
    device.connections.push(this);
  }

  getConfiguration = () => this.configuration;
  getTransceivers = () => [...this.transceivers];
  getSenders = () => this.transceivers.map(({ sender }) => sender);
  getReceivers = () => this.transceivers.map(({ receiver }) => receiver);
  getStats = async () => new Map();
  createAnswer = async () => this.describe('answer');

  async createOffer({ iceRestart = false } = {}) {
    if (iceRestart) this.iceRestarts += 1;
    return this.describe('offer');
  }

  setConfiguration(configuration) {
    this.configuration = configuration;
  }

  addTrack(track, ...streams) {
    const free = this.transceivers.find(({ kind, sender }) => kind === track.kind && !sender.track);
    if (!free) return this.addTransceiver(track, { streams }).sender;
    Object.assign(free, { direction: 'sendrecv', streamId: streams[0]?.id });
    free.sender.track = track;
    this.askForOffer();
    return free.sender;
  }

  addTransceiver(trackOrKind, { direction = 'sendrecv', streams = [] } = {}) {
    const transceiver = this.newTransceiver(trackOrKind.kind ?? trackOrKind, direction);
    transceiver.sender.track = trackOrKind.kind ? trackOrKind : null;
    transceiver.streamId = streams[0]?.id;
    this.askForOffer();
    return transceiver;
  }

  restartIce() {
    this.iceRestarts += 1;
    this.askForOffer();
  }

  async setLocalDescription(description) {
    const type = description?.type ?? (this.signalingState === 'have-remote-offer' ? 'answer' : 'offer');
    if (type === 'rollback') return this.moveTo('stable');
    this.expectState(type === 'offer' ? ['stable', 'have-local-offer'] : ['have-remote-offer']);
    this.needsOffer = false;
    for (const [index, transceiver] of this.transceivers.entries()) transceiver.mid = String(index);
    this.localDescription = this.describe(type);
    this.moveTo(type === 'offer' ? 'have-local-offer' : 'stable');
    const candidate = {
      candidate: 'candidate:1 1 udp 1 127.0.0.1 9 typ host',
      sdpMid: '0',
      sdpMLineIndex: 0,
    };
    later(() => this.emit('icecandidate', { candidate: { ...candidate, toJSON: () => candidate } }));
    if (type === 'answer') this.connect();
  }

  async setRemoteDescription({ type, sdp }) {
    this.expectState(type === 'offer' ? ['stable', 'have-local-offer'] : ['have-local-offer']);
    this.remoteDescription = { type, sdp };
    this.moveTo(type === 'offer' ? 'have-remote-offer' : 'stable');
    const sections = [...sdp.matchAll(/m=(audio|video)[^\n]*(?:\na=msid:(\S+))?/g)];
    for (const [index, [, kind, streamId]] of sections.entries()) this.receive(index, kind, streamId);
    if (type === 'answer') this.connect();
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }

  close() {
    this.signalingState = this.connectionState = this.iceConnectionState = 'closed';
  }

  /** For tests: `setState('failed')` is a dropped call. */
  setState(state) {
    if (this.connectionState === state || this.connectionState === 'closed') return;
    this.connectionState = state;
    this.iceConnectionState = state === 'connecting' ? 'checking' : state;
    this.emit('iceconnectionstatechange');
    this.emit('connectionstatechange');
  }

  connect() {
    later(() => {
      if (this.connectionState !== 'connected') this.setState('connecting');
      this.setState(device.isReachable ? 'connected' : 'failed');
    });
  }

  newTransceiver(kind, direction) {
    const sender = {
      track: null,
      replaceTrack: async (track) => void Object.assign(sender, { track }),
      getParameters: () => ({ encodings: [{}] }),
      setParameters: async () => {},
    };
    const transceiver = {
      kind,
      direction,
      mid: null,
      sender,
      receiver: { track: new Track(kind, 'remote') },
    };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  receive(index, kind, streamId) {
    const transceiver = this.transceivers[index] ?? this.newTransceiver(kind, 'recvonly');
    transceiver.mid = String(index);
    if (transceiver.isReceiving) return;
    transceiver.isReceiving = true;
    const { receiver } = transceiver;
    if (streamId && !this.remoteStreams.has(streamId)) this.remoteStreams.set(streamId, new MediaStream());
    const streams = streamId ? [this.remoteStreams.get(streamId)] : [];
    streams[0]?.addTrack(receiver.track);
    this.emit('track', { track: receiver.track, receiver, transceiver, streams });
  }

  describe(type) {
    const sections = this.transceivers.map(({ kind, streamId }) =>
      streamId ? `m=${kind}\na=msid:${streamId}` : `m=${kind}`,
    );
    const description = { type, sdp: ['v=0', ...sections].join('\n') };
    return Object.defineProperty({ ...description }, 'toJSON', { value: () => description });
  }

  askForOffer() {
    this.needsOffer = true;
    later(() => {
      if (!this.needsOffer || this.signalingState !== 'stable') return;
      this.needsOffer = false;
      this.emit('negotiationneeded');
    });
  }

  moveTo(state) {
    this.signalingState = state;
    this.emit('signalingstatechange');
    if (state === 'stable' && this.needsOffer) this.askForOffer();
  }

  expectState(states) {
    if (!states.includes(this.signalingState))
      throw new Error(`Called in wrong state: ${this.signalingState}`);
  }
}
