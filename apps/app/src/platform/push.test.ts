import { Platform } from 'react-native';
import { pushSystem } from '@/testing/push-stand-in';
import './push';

test('a notification that comes while the app is open drops down, in silence where the system allows that', async () => {
  expect(await pushSystem.presentation()).toEqual({ hasBanner: true, hasSound: Platform.OS === 'android' });
});
