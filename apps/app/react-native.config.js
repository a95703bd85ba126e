module.exports = {
  dependencies: {
    // Only Android's call service uses it. On iOS it would take the taps that are meant for expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
