// First, since the router reads the address as it loads.
import './features/shell/open-at-home';
import 'expo-router/entry';
