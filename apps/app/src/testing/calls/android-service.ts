import { AppRegistry, AppState, DeviceEventEmitter } from 'react-native';
import { device } from './device';

// The native half of react-native-notify-kit. Its JavaScript, with its checks on what it is given, is the real one.

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT = 'app.notifee.notification-event';
const DEVICES = { 128: 'microphone', 64: 'camera' };
const [PRESS, ACTION_PRESS] = [1, 2];

const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, provider) => void headlessTasks.set(name, provider);

export const notifyKitModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: async () => {},

  async displayNotification(notification) {
    const devices = notification.android.foregroundServiceTypes.map((type) => DEVICES[type]);
    const isAllowed = AppState.currentState === 'active' && devices.every((name) => device.allowed[name]);
    const typesBefore = device.notification?.android.foregroundServiceTypes;
    if (typesBefore?.length !== devices.length) {
      device.log.push(isAllowed ? `service started: ${devices.join(', ')}` : 'SecurityException');
    }
    device.notification = notification;
    if (typesBefore) return;
    device.hasHeadlessTask = true;
    void headlessTasks
      .get(SERVICE_TASK)()({ notification })
      .then(() => Object.assign(device, { hasHeadlessTask: false }));
  },

  async stopForegroundService() {
    device.log.push('service stopped');
    device.notification = undefined;
  },
};

/** Taps the ongoing notification, or its action with this title. */
export async function pressNotification(actionTitle?: string) {
  const { notification } = device;
  const { pressAction } = actionTitle
    ? notification.android.actions.find(({ title }) => title === actionTitle)
    : notification.android;
  const event = { type: actionTitle ? ACTION_PRESS : PRESS, detail: { notification, pressAction } };
  if (AppState.currentState === 'active') DeviceEventEmitter.emit(EVENT, event);
  else await headlessTasks.get(EVENT)()(event);
}
