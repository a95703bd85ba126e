import { randomUUID } from 'node:crypto';
import { device } from './device';

/** Calls both `onname` handlers and listeners, as react-native-webrtc's objects do. */
export class Emitter {
  listeners = new Map();

  addEventListener(type, listener) {
    this.listeners.set(type, [...(this.listeners.get(type) ?? []), listener]);
  }

  removeEventListener(type, listener) {
    this.listeners.set(
      type,
      this.listeners.get(type)?.filter((other) => other !== listener),
    );
  }

  emit(type, fields = {}) {
    for (const listener of [this[`on${type}`], ...(this.listeners.get(type) ?? [])]) {
      listener?.({ type, target: this, ...fields });
    }
  }
}

export class Track extends Emitter {
  id = randomUUID();
  enabled = true;
  muted = false;
  readyState = 'live';
  settings = {};

  constructor(kind, source) {
    super();
    this.kind = kind;
    this.source = source;
  }

  /** Like the library's, this leaves the device held until `release`. */
  stop() {
    this.enabled = false;
    this.readyState = 'ended';
  }

  end() {
    this.readyState = 'ended';
    this.emit('ended');
  }

  release() {
    if (device.tracks.delete(this)) device.log.push(`${this.source} released`);
    this.listeners.clear();
  }

  async applyConstraints(constraints) {
    this.settings = constraints;
  }

  getSettings() {
    return this.settings;
  }
}

export class MediaStream extends Emitter {
  id = randomUUID();

  constructor(tracks = []) {
    super();
    this.tracks = [...tracks];
  }

  getTracks = () => [...this.tracks];
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === 'audio');
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === 'video');
  toURL = () => this.id;

  addTrack(track) {
    if (!this.tracks.includes(track)) this.tracks.push(track);
  }

  removeTrack(track) {
    this.tracks = this.tracks.filter((other) => other !== track);
  }

  release() {
    for (const track of this.tracks.splice(0)) track.release();
  }
}

export function openSource(source) {
  const track = new Track(source === 'microphone' ? 'audio' : 'video', source);
  device.tracks.add(track);
  device.log.push(`${source} opened`);
  return track;
}
