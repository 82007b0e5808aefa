const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfiguration = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  // The Crashlytics symbol upload fails an iOS build that has no Firebase configuration.
  dependencies: hasIosFirebaseConfiguration
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
