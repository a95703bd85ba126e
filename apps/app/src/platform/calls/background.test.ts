import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressNotification } from '@/testing/calls/android-service';
import { setAppState } from '@/testing/calls/app-state';
import { device } from '@/testing/calls/device';
import { holdCall, setSpeaker, watchCameraPause } from './background';
import { openDevices } from './devices';

const call = { title: 'Call with Demo Accountant', onLeave: jest.fn(), onReturn: jest.fn() };
const holds = [];

function hold() {
  holds.push(holdCall(call));
  return holds.at(-1);
}

/** The stand-ins answer at once, so everything that was started has finished by the next turn. */
const settle = () => new Promise((resolve) => setTimeout(resolve));

afterEach(async () => {
  for (const held of holds.splice(0)) held.release();
  await settle();
  jest.clearAllMocks();
});

test('sound goes to the loudspeaker or a headset, and to the earpiece only when asked', () => {
  const held = hold();
  expect(device.audioRoute).toBe('speaker or headset');
  setSpeaker(false);
  expect(device.audioRoute).toBe('earpiece');
  setSpeaker(true);
  expect(device.audioRoute).toBe('speaker or headset');
  held.release();
  expect(device.audioRoute).toBe('none');
});

test('the camera is reported paused in the background, unless a service keeps it running', async () => {
  const { camera } = await openDevices();
  hold();
  await settle();
  const onChange = jest.fn();
  const stopWatching = watchCameraPause(camera.capture.track, onChange);
  setAppState('background');
  expect(onChange).toHaveBeenLastCalledWith(Platform.OS === 'ios');
  setAppState('active');
  expect(onChange).toHaveBeenLastCalledWith(false);
  stopWatching();
  setAppState('background');
  expect(onChange).toHaveBeenCalledTimes(2);
});

if (Platform.OS === 'ios') {
  test('row 45: iOS needs only its audio session, held from Join to Leave', async () => {
    const held = hold();
    setAppState('background');
    await settle();
    expect(device.log).toEqual(['audio started']);
    held.release();
    held.release();
    await settle();
    expect(device.log).toEqual(['audio started', 'audio stopped']);
  });
}

if (Platform.OS === 'android') {
  test('row 45: the service and its timers run from Join, through the background, until Leave', async () => {
    await openDevices();
    const held = hold();
    await waitFor(() => expect(device.notification).toMatchObject({ title: call.title }));
    expect(device.notification.android).toMatchObject({ asForegroundService: true, ongoing: true });

    for (const state of ['background', 'active', 'background']) {
      setAppState(state);
      await settle();
      expect(device.hasHeadlessTask).toBe(true);
    }
    held.release();
    held.release();
    await settle();
    expect(device.hasHeadlessTask).toBe(false);
    expect(device.log).toEqual([
      'microphone opened',
      'camera opened',
      'audio started',
      'service started: microphone, camera',
      'audio stopped',
      'service stopped',
    ]);
  });

  test('row 45: the service names only the devices that are allowed, and gains one allowed later', async () => {
    device.allowed.camera = false;
    hold();
    await settle();
    expect(device.log).toEqual(['audio started', 'service started: microphone']);
    device.allowed.camera = true;
    setAppState('active');
    await settle();
    expect(device.log.at(-1)).toBe('service started: microphone, camera');
  });

  test('row 45: a call that begins out of sight starts its service on return', async () => {
    hold();
    setAppState('background');
    await settle();
    expect(device.log).toEqual(['audio started']);
    setAppState('active');
    await settle();
    expect(device.log).toEqual(['audio started', 'service started: microphone, camera']);
  });

  test('notifications and Bluetooth are asked for with the microphone, before the call needs them', async () => {
    await openDevices();
    expect(device.extrasAskedFor).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  test('with no device allowed, no service is started or stopped', async () => {
    Object.assign(device.allowed, { microphone: false, camera: false });
    const held = hold();
    await settle();
    held.release();
    await settle();
    expect(device.log).toEqual(['audio started', 'audio stopped']);
  });

  test('leaving at once leaves no service behind, and the next call gets its own', async () => {
    hold().release();
    const second = hold();
    await settle();
    second.release();
    hold();
    await settle();
    expect(device.log.filter((line) => line.startsWith('service'))).toEqual([
      'service started: microphone, camera',
      'service stopped',
      'service started: microphone, camera',
    ]);
  });

  test.each(['active', 'background'])(
    'the notification returns to the call or leaves it: %s',
    async (state) => {
      hold();
      await settle();
      setAppState(state);
      await pressNotification();
      expect([call.onReturn.mock.calls.length, call.onLeave.mock.calls.length]).toEqual([1, 0]);
      await pressNotification('Leave');
      expect([call.onReturn.mock.calls.length, call.onLeave.mock.calls.length]).toEqual([1, 1]);
    },
  );
}
