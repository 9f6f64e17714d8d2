const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Firebase's build steps fail without its configuration file, so it is then left unlinked.
const firebasePlatforms = {};
if (!existsSync(join(__dirname, 'android/app/google-services.json'))) {
  firebasePlatforms.android = null;
}
if (!existsSync(join(__dirname, 'ios/GoogleService-Info.plist'))) {
  firebasePlatforms.ios = null;
}

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
  },
};
