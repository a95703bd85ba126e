import { Directory, File, Paths } from 'expo-file-system';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { setAppState } from './app-state';
import { device } from './device';
import { MediaStream, openSource } from './media';

export { RTCPeerConnection } from './peer-connection';
export { MediaStream };

let mountedPickers = 0;

export function appGroupFolder() {
  const folder = new Directory(Paths.cache, 'app-group');
  if (!folder.exists) folder.create();
  return folder;
}

const mark = (name) => new File(appGroupFolder(), name).create();

/** iOS's prompt, and the start of the extension if the person accepts. */
export function showBroadcastPicker() {
  if (mountedPickers === 0) throw new Error('Invalid broadcast picker view');
  device.log.push('screen prompt');
  setAppState('inactive');
  setAppState('active');
  if (device.screen !== 'refuse') mark('broadcast-started');
}

/** As in the library, this gives a live track with no prompt. */
function listenForBroadcast() {
  if (device.screen === 'fail') throw { name: 'Error', message: 'AbortError' };
  if (['accept', 'no-frames'].includes(device.screen)) mark('broadcast-connected');
  if (device.screen === 'accept') mark('broadcast-sending');
}

function askForProjection() {
  device.log.push('screen prompt');
  if (device.screen === 'refuse') throw { name: 'Error', message: 'NotAllowedError' };
  if (device.screen !== 'accept') throw { name: 'Error', message: 'AbortError' };
}

export const permissions = { request: async ({ name }) => device.allowed[name] };

export const mediaDevices = {
  enumerateDevices: async () => [
    { kind: 'audioinput' },
    ...Array(device.cameras).fill({ kind: 'videoinput' }),
  ],

  async getUserMedia({ audio, video }) {
    const sources = [audio && 'microphone', video && 'camera'].filter((source) => device.allowed[source]);
    if (sources.length === 0) throw { name: 'SecurityError', message: 'Permission denied.' };
    const stream = new MediaStream(sources.map(openSource));
    await stream.getVideoTracks()[0]?.applyConstraints(video);
    return stream;
  },

  async getDisplayMedia() {
    if (Platform.OS === 'ios') listenForBroadcast();
    else askForProjection();
    return new MediaStream([openSource('screen')]);
  },
};

/** Has a first frame as soon as it is shown. */
export function RTCView(props) {
  useEffect(() => props.onDimensionsChange?.({ nativeEvent: { width: 720, height: 1280 } }), []);
  return <View testID="RTCView" {...props} />;
}

export function ScreenCapturePickerView() {
  useEffect(() => {
    mountedPickers += 1;
    return () => {
      mountedPickers -= 1;
    };
  }, []);
  return null;
}
