const release = JSON.stringify(require('../../app.json').expo);
const config = JSON.parse(release.replaceAll('./assets/', '../../assets/'));

const appId = process.env.DEV_APP_ID ?? 'app.lamppost.dev';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;

module.exports = {
  ...config,
  name: 'Lamppost dev',
  ios: { ...config.ios, bundleIdentifier: appId },
  android: { ...config.android, package: appId },
  plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
};
