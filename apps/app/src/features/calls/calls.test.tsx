import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { deviceStorage } from '@/platform/device-storage';
import { send } from '@/state/transport';
import { pressNotification } from '@/testing/calls/android-service';
import { setAppState } from '@/testing/calls/app-state';
import { capturing, device, stopSharingFromSystem } from '@/testing/calls/device';
import { screenLock } from '@/testing/local-authentication';
import { appFetch, openFromMore, portal, realFetch, signIn, tap } from '@/testing/phone';
import { currentCall } from './current-call';
import { WebRtcCallService } from './webrtc/webrtc-call-service';

let host: WebRtcCallService | undefined;

afterEach(() => {
  host?.leave();
  currentCall.get().call?.service.leave();
});

/** Signs Chloe in and opens her call. Alex is the same engine with no screen, on the same real server. */
async function openCall() {
  const client = await portal.run('addClient', { name: 'Chloe Client' });
  const accountant = await portal.run('addStaff', { name: 'Alex Accountant' });
  const booking = await portal.run('addBooking', {
    clientId: client.id,
    accountantId: accountant.id,
    startsInMin: 5,
  });
  const { data } = await send('signIn', { body: { email: accountant.email, password: portal.password } });
  const session = { call: (name, input) => send(name, input, { accessToken: data.accessToken }) };
  host = new WebRtcCallService(session, booking.id);
  await host.send({ audio: null, video: null, presence: { isMuted: false, video: 'camera' } });

  await signIn(client.email);
  act(() => router.navigate(`/call/${booking.id}`));
  await screen.findByText(/^Microphone (on|off)$/);
  await screen.findByText('Nobody can see or hear you until you join.');
}

async function joinBoth() {
  await tap('Join call');
  await screen.findByText('Waiting for Alex Accountant…');
  await host.join();
  await screen.findByRole('img', { name: 'Alex Accountant’s camera' });
}

const ownConnection = () =>
  device.connections.findLast(({ remoteDescription }) => remoteDescription?.type === 'offer');
const sending = () =>
  ownConnection()
    .getSenders()
    .map(({ track }) => track?.enabled && track.source);
const hostSees = (presence) => waitFor(() => expect(host.state.get().presence).toEqual(presence));

test('check 8: the call is held while the person is in another app, and is live on return', async () => {
  await openCall();
  await joinBoth();
  const isAndroid = Platform.OS === 'android';
  const started = ['microphone opened', 'camera opened', 'audio started'];
  if (isAndroid) started.push('service started: microphone, camera');
  await waitFor(() => expect(device.log).toEqual(started));

  act(() => setAppState('background'));
  await portal.run('advanceClock', 60_000);
  await portal.run('restart');
  // This can only arrive through a socket that the app has reopened from the background.
  await host.send({ audio: null, video: null, presence: { isMuted: true, video: 'camera' } });
  await screen.findByText('Alex Accountant is muted');
  await hostSees({ isMuted: false, video: isAndroid ? 'camera' : 'paused' });
  expect(sending()).toEqual(['microphone', 'camera']);
  expect(device.log).toEqual(started);
  expect(device.hasHeadlessTask).toBe(isAndroid);
  expect(device.notification?.title).toBe(isAndroid ? 'Call with Alex Accountant' : undefined);

  act(() => setAppState('active'));
  await hostSees({ isMuted: false, video: 'camera' });
  expect(screen.getByRole('img', { name: 'Alex Accountant’s camera' })).toBeTruthy();
  expect(
    device.connections.map(({ connectionState, iceRestarts }) => [connectionState, iceRestarts]),
  ).toEqual([
    ['connected', 0],
    ['connected', 0],
  ]);

  await (isAndroid ? act(() => pressNotification('Leave')) : tap('Leave'));
  await screen.findByText('You left the call');
  const stopped = ['camera released', 'microphone released', 'audio stopped'];
  if (isAndroid) stopped.push('service stopped');
  await waitFor(() => expect(device.log).toEqual([...started, ...stopped]));
});

test('the controls change what is sent, a drop is mended, and signing out ends the call', async () => {
  await openCall();
  await joinBoth();

  await tap('Mute');
  await tap('Flip camera');
  await tap('Turn speaker off');
  await hostSees({ isMuted: true, video: 'camera' });
  expect(sending()).toEqual([false, 'camera']);
  expect(ownConnection().getSenders()[1].track.getSettings()).toMatchObject({ facingMode: 'environment' });
  expect(device.audioRoute).toBe('earpiece');

  device.screen = 'refuse';
  await tap('Share screen');
  await screen.findByText('Your screen is not being shared');
  expect(sending()).toEqual([false, 'camera']);
  device.screen = 'accept';
  await tap('Share screen');
  await hostSees({ isMuted: true, video: 'screen' });
  expect(sending()).toEqual([false, 'screen']);
  act(stopSharingFromSystem);
  await hostSees({ isMuted: true, video: 'camera' });
  expect(sending()).toEqual([false, 'camera']);

  // Only the answering side notices, so it has to ask for the restart.
  act(() => ownConnection().setState('failed'));
  await screen.findByText('Reconnecting… try 1 of 3');
  await screen.findByRole('img', { name: 'Alex Accountant’s camera' });
  expect(device.connections.map(({ iceRestarts }) => iceRestarts).sort()).toEqual([0, 1]);

  await openFromMore('Settings');
  await screen.findByText('In a call with Alex Accountant');
  await tap('Unmute');
  await hostSees({ isMuted: false, video: 'camera' });
  await tap('Sign out');
  await waitFor(() => expect(host.state.get()).toMatchObject({ phase: 'waiting', hasOtherLeft: true }));
  expect([capturing(), device.audioRoute]).toEqual([[], 'none']);
});

test('the camera is let go even if the other person leaves while a drop is being mended', async () => {
  await openCall();
  await joinBoth();
  // By the standard, an operation that is under way when its connection closes never settles.
  const createAnswer = jest.spyOn(ownConnection(), 'createAnswer').mockReturnValue(new Promise(() => {}));
  act(() => ownConnection().setState('failed'));
  await waitFor(() => expect(createAnswer).toHaveBeenCalled());
  await tap('Stop video');
  act(() => host.leave());
  await screen.findByText('They have left the call.');
  await waitFor(() => expect(capturing()).toEqual(['microphone']));
  await tap('Start video');
  await waitFor(() => expect(capturing()).toEqual(['microphone', 'camera']));
});

test('a share stops when the other person leaves, and so does the call once nobody can come back', async () => {
  await openCall();
  await joinBoth();
  await tap('Share screen');
  await hostSees({ isMuted: false, video: 'screen' });
  act(() => host.leave());
  await screen.findByText('They have left the call.');
  await waitFor(() => expect(capturing()).toEqual(['microphone', 'camera']));

  await portal.run('advanceClock', 35 * 60_000);
  await portal.run('catchUp');
  await screen.findByText('The time booked for this consultation has passed.');
  expect([capturing(), device.audioRoute]).toEqual([[], 'none']);
});

test('the device check explains a refusal, survives a failed token, and lets go of the camera', async () => {
  device.allowed.microphone = false;
  await openCall();
  await screen.findByText('The microphone is not allowed');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
  device.allowed.microphone = true;
  await tap('Check again');
  await screen.findByText('Microphone on');

  appFetch.mockImplementation((url, init) =>
    url.endsWith('/call-token')
      ? Promise.reject(new TypeError('Network request failed'))
      : realFetch(url, init),
  );
  await tap('Join call');
  await screen.findByText('Can’t start call, retry');
  expect([capturing(), device.audioRoute]).toEqual([['camera', 'microphone'], 'none']);

  await tap('Dashboard', 'link');
  await waitFor(() => expect(capturing()).toEqual([]));
});

test('the app’s lock covers a call without ending it', async () => {
  await openCall();
  await joinBoth();
  deviceStorage.set('app-lock', 'on');
  screenLock.authenticate.mockResolvedValue({ success: false, error: 'user_cancel' });
  act(() => setAppState('background'));
  act(() => setAppState('active'));

  await screen.findByText('Your call is still going.');
  await hostSees({ isMuted: false, video: 'camera' });
  expect(sending()).toEqual(['microphone', 'camera']);
  expect(screen.queryByRole('img', { name: 'Alex Accountant’s camera' })).toBeNull();

  screenLock.authenticate.mockResolvedValue({ success: true });
  await tap('Unlock');
  await screen.findByRole('img', { name: 'Alex Accountant’s camera' });
});
