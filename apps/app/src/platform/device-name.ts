import { Platform } from 'react-native';

function model(): string {
  if (Platform.OS === 'android') return Platform.constants.Model || 'Android';
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

/** What this device is called in its owner's list of signed-in devices. */
export const deviceName: string | undefined = `App on ${model()}`.slice(0, 80);
