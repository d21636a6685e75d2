const { getConfig } = require('expo/config');

const { hasFirebase } = getConfig(__dirname, { skipPlugins: true }).exp.extra;
const UNLINKED = { platforms: { ios: null, android: null } };

// Without Firebase's files, app.config.ts omits its plugins, and its pods would then fail `pod install`.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
