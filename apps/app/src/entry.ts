// First, since the router reads the address as it loads.
import './features/shell/open-at-home';
import 'expo-router/entry';
import { loadScreens } from './features/signed-in/load';
import { rememberedIdentity } from './state/remembered-identity';

// So that they arrive while the router is still starting.
if (process.env.EXPO_OS === 'web' && rememberedIdentity()) loadScreens();
