import { AppState, PermissionsAndroid } from 'react-native';
import notifications, {
  AndroidCategory,
  AndroidImportance,
  type Event,
  EventType,
  AndroidForegroundServiceType as ServiceType,
} from 'react-native-notify-kit';
import type { OngoingCall } from './types';

const { RECORD_AUDIO, CAMERA, POST_NOTIFICATIONS, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
const MICROPHONE_SERVICE = ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
const CAMERA_SERVICE = ServiceType.FOREGROUND_SERVICE_TYPE_CAMERA;

let runningTypes: ServiceType[] = [];
/** Android has one such service, so each start and stop waits for the one before. */
let lastChange: Promise<void> = Promise.resolve();

export function serviceKeepsCamera(): boolean {
  return runningTypes.includes(CAMERA_SERVICE);
}

/** A call works without these, but its notification is hidden and a Bluetooth headset is ignored. */
export async function askForCallExtras(): Promise<void> {
  await PermissionsAndroid.requestMultiple([POST_NOTIFICATIONS, BLUETOOTH_CONNECT]);
}

/** Android 14 kills an app whose service names a device that it may not use. */
async function permittedTypes(): Promise<ServiceType[]> {
  const types: ServiceType[] = [];
  if (await PermissionsAndroid.check(RECORD_AUDIO)) types.push(MICROPHONE_SERVICE);
  if (await PermissionsAndroid.check(CAMERA)) types.push(CAMERA_SERVICE);
  return types;
}

async function showService(title: string, types: ServiceType[]): Promise<void> {
  await notifications.displayNotification({
    id: 'call',
    title,
    body: 'Tap to return to the call',
    android: {
      channelId: 'calls',
      asForegroundService: true,
      foregroundServiceTypes: types,
      category: AndroidCategory.CALL,
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [{ title: 'Leave', pressAction: { id: 'leave' } }],
    },
  });
  runningTypes = types;
}

/** Runs Android's foreground service and its notification until the returned function is called. */
export function runCallService({ title, onLeave, onReturn }: OngoingCall): () => void {
  let isOver = false;
  let endTask = (): void => {};
  // React Native stops timers behind other apps unless a headless task, such as this one, is unfinished.
  const task = new Promise<void>((resolve) => {
    endTask = resolve;
  });

  async function start(): Promise<void> {
    const types = await permittedTypes();
    if (types.length === 0) return;
    await notifications.createChannel({ id: 'calls', name: 'Calls', importance: AndroidImportance.LOW });
    // Android refuses to start this kind of service from the background.
    if (isOver || AppState.currentState !== 'active') return;
    notifications.registerForegroundService(() => task);
    await showService(title, types);
  }

  async function stop(): Promise<void> {
    const wasRunning = runningTypes.length > 0;
    runningTypes = [];
    // Stopping a service that is not running would start it first, with every type.
    if (wasRunning) await notifications.stopForegroundService().finally(endTask);
  }

  function queue(change: () => Promise<void>): void {
    // Without the service the call still works on screen, and each return to the app tries again.
    lastChange = lastChange.then(change).catch(console.warn);
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (isOver || detail.notification?.id !== 'call') return;
    if (type === EventType.PRESS) onReturn();
    if (type === EventType.ACTION_PRESS) onLeave();
  }

  notifications.onBackgroundEvent(onEvent);
  const stopListening = notifications.onForegroundEvent(onEvent);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && queue(start));
  queue(start);

  return () => {
    isOver = true;
    stopListening();
    appState.remove();
    queue(stop);
  };
}
