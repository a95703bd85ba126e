/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'broadcast-upload',
  name: 'ScreenShare',
  displayName: name,
  bundleIdentifier: ios.infoPlist.RTCScreenSharingExtension,
  // The app's own minimum. The default, 18, would hide the extension from older phones.
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [ios.infoPlist.RTCAppGroupIdentifier] },
});
