/** The pretend phone behind the call stand-ins. Tests set it up, and read what the app did to it. */
function freshPhone() {
  return {
    allowed: { microphone: true, camera: true },
    extrasAskedFor: [] as string[],
    cameras: 2,
    /** What the person and the system do when asked to share. `no-frames` and `no-connection` are iOS faults. */
    screen: 'accept' as 'accept' | 'refuse' | 'fail' | 'no-frames' | 'no-connection',
    hasBroadcastExtension: true,
    /** False keeps peer connections from connecting, and makes each try fail. */
    isReachable: true,
    /** Each native call that starts or stops something, in order. */
    log: [] as string[],
    /** Local tracks that have not been released. */
    tracks: new Set(),
    connections: [],
    /** Android's ongoing notification, while its service runs. */
    notification: undefined,
    /** Whether a headless task is keeping Android's timers going. */
    hasHeadlessTask: false,
    audioRoute: 'none',
  };
}

export const device = freshPhone();

export function resetDevice() {
  Object.assign(device, freshPhone());
}

/** What is capturing now, such as `['microphone', 'camera']`. */
export function capturing() {
  return [...device.tracks].map((track) => track.source);
}

/** As from the status bar, or by locking the phone. */
export function stopSharingFromSystem() {
  for (const track of device.tracks) if (track.source === 'screen') track.end();
}
