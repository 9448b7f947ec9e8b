const { hasFirebase } = require('./scripts/firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // It serves Android's foreground service. On iOS it would take notifications over from expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
    ...(!hasFirebase && { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }),
  },
};
