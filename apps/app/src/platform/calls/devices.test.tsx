import { render, screen } from '@testing-library/react-native';
import { capturing, device } from '@/testing/calls/device';
import { canFlipCamera, flipCamera, openCamera, openDevices } from './devices';
import { VideoView } from './video-view';

test('closing a device lets go of it, once', async () => {
  const { microphone, camera } = await openDevices();
  expect(capturing()).toEqual(['microphone', 'camera']);
  for (const { capture } of [camera, camera, microphone]) capture.close();
  expect(device.log.slice(2)).toEqual(['camera released', 'microphone released']);
});

test('a refused device is told from a missing one, and the other device still opens', async () => {
  device.allowed.microphone = false;
  expect(await openDevices()).toMatchObject({
    microphone: { outcome: 'denied' },
    camera: { outcome: 'opened' },
  });
  device.allowed.microphone = true;
  device.cameras = 0;
  expect(await openDevices()).toMatchObject({
    microphone: { outcome: 'opened' },
    camera: { outcome: 'missing' },
  });
});

test('the camera flips where there are two, and is closed if that fails', async () => {
  const { capture } = await openCamera('user');
  expect(await canFlipCamera()).toBe(true);
  expect((await flipCamera(capture, 'environment')).capture.track.getSettings().facingMode).toBe(
    'environment',
  );

  capture.track.applyConstraints = () => Promise.reject(new Error('Camera track not found!'));
  expect(await flipCamera(capture, 'user')).toEqual({ outcome: 'failed' });
  expect(capturing()).toEqual([]);
  device.cameras = 1;
  expect(await canFlipCamera()).toBe(false);
});

test('a video view reports the first frame of each stream, and not a later change of size', async () => {
  const [first, second] = [await openCamera('user'), await openCamera('environment')];
  const onFirstFrame = jest.fn();
  const view = ({ capture }) => (
    <VideoView stream={capture.stream} label="You" fit="cover" mirror onFirstFrame={onFirstFrame} />
  );
  render(view(first));
  const { props } = screen.getByTestId('RTCView');
  expect(props).toMatchObject({ streamURL: first.capture.stream.id, mirror: true, objectFit: 'cover' });
  props.onDimensionsChange({ nativeEvent: { width: 1280, height: 720 } });
  expect(onFirstFrame).toHaveBeenCalledTimes(1);
  screen.rerender(view(second));
  expect(onFirstFrame).toHaveBeenCalledTimes(2);
});
