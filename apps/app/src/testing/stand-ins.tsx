import '@shopify/react-native-skia/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('expo-crypto', () => require('./crypto').expoCrypto);

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  __esModule: true,
  default: require('./local-authentication').localAuthenticationModule,
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

jest.mock('expo-notifications', () => require('./push-stand-in').expoNotifications);

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./keychain');
  return { ...jest.requireActual('expo-secure-store'), ...keychain.api };
});

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

// There is no layout here, so a list is given a phone's worth of room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(80),
  };
});
