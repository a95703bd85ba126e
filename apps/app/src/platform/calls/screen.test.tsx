import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setAppState } from '@/testing/calls/app-state';
import { capturing, device, stopSharingFromSystem } from '@/testing/calls/device';
import { openMicrophone } from './devices';
import { canShareScreen, captureScreen, ScreenPicker } from './screen';

const onStopped = jest.fn();

/** Runs the clock on until the request is answered. */
async function share(signal?: AbortSignal) {
  const request = captureScreen({ onStopped, signal });
  await jest.runAllTimersAsync();
  return request;
}

beforeEach(() => {
  render(<ScreenPicker />);
  onStopped.mockClear();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('row 46: refuse, accept, stop, share again: a fresh prompt each time, and no capture before consent', async () => {
  await openMicrophone();
  device.screen = 'refuse';
  expect(await share()).toEqual({ outcome: 'refused' });
  device.screen = 'accept';
  (await share()).capture.close();
  device.screen = 'refuse';
  expect(await share()).toEqual({ outcome: 'refused' });
  device.screen = 'accept';
  expect((await share()).outcome).toBe('started');

  expect(device.log).toEqual([
    'microphone opened',
    'screen prompt',
    'screen prompt',
    'screen opened',
    'screen released',
    'screen prompt',
    'screen prompt',
    'screen opened',
  ]);
  expect(onStopped).not.toHaveBeenCalled();
});

test('row 46: a share that the system stops is released and reported', async () => {
  await share();
  stopSharingFromSystem();
  expect(onStopped).toHaveBeenCalledTimes(1);
  expect(capturing()).toEqual([]);
});

test('a capture that cannot start has failed, which is not a refusal', async () => {
  device.screen = 'fail';
  expect(await share()).toEqual({ outcome: 'failed' });
});

test('consent that comes after the call has ended captures nothing', async () => {
  const leaving = new AbortController();
  leaving.abort();
  expect(await share(leaving.signal)).toEqual({ outcome: 'refused' });
  expect(capturing()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('row 47: a build without the extension says that sharing is unavailable', async () => {
    expect(canShareScreen()).toBe(true);
    device.hasBroadcastExtension = false;
    expect(canShareScreen()).toBe(false);
    expect(await share()).toEqual({ outcome: 'unavailable' });
    expect(device.log).toEqual([]);
  });

  test('row 47: a broadcast that sends no frames has failed, even after one that worked', async () => {
    (await share()).capture.close();
    device.screen = 'no-frames';
    expect(await share()).toEqual({ outcome: 'failed' });
    expect(capturing()).toEqual([]);
  });

  test('row 47: a capture that the extension never reached is not released, which would hang the call', async () => {
    device.screen = 'no-connection';
    expect(await share()).toEqual({ outcome: 'failed' });
    expect(device.log).toEqual(['screen prompt', 'screen opened']);
  });

  test('the wait for an answer does not run out while the prompt is up', async () => {
    device.screen = 'refuse';
    const answered = jest.fn();
    void captureScreen({ onStopped }).then(answered);
    setAppState('inactive');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(answered).not.toHaveBeenCalled();
    setAppState('active');
    await jest.advanceTimersByTimeAsync(6000);
    expect(answered).toHaveBeenCalledWith({ outcome: 'refused' });
  });
}
