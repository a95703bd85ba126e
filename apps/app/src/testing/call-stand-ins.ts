import { Paths } from 'expo-file-system';
import { AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { notifyKitModule } from './calls/android-service';
import './calls/app-state';
import { device, resetDevice } from './calls/device';
import { appGroupFolder, showBroadcastPicker } from './calls/webrtc';

jest.mock('react-native-webrtc', () => require('./calls/webrtc'));

const PERMISSIONS = {
  'android.permission.RECORD_AUDIO': 'microphone',
  'android.permission.CAMERA': 'camera',
};

PermissionsAndroid.check = async (permission) => device.allowed[PERMISSIONS[permission]] ?? false;
PermissionsAndroid.requestMultiple = async (permissions) => void device.extrasAskedFor.push(...permissions);

NativeModules.NotifeeApiModule = notifyKitModule;
NativeModules.ScreenCapturePickerViewManager = { show: showBroadcastPicker };
NativeModules.InCallManager = {
  start(media) {
    device.log.push('audio started');
    device.audioRoute = media === 'video' ? 'speaker or headset' : 'earpiece';
  },
  stop() {
    device.log.push('audio stopped');
    device.audioRoute = 'none';
  },
  setForceSpeakerphoneOn(flag) {
    device.audioRoute = ['earpiece', 'speaker or headset', 'speaker'][flag + 1];
  },
};

Object.defineProperty(Paths, 'appleSharedContainers', {
  get: () => (Platform.OS === 'ios' && device.hasBroadcastExtension ? { group: appGroupFolder() } : {}),
});

beforeEach(() => {
  resetDevice();
  AppState.currentState = 'active';
});
