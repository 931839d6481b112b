module.exports = {
  dependencies: {
    // iOS registers with APNs directly, so it links no Google code.
    '@react-native-firebase/app': { platforms: { ios: null } },
    '@react-native-firebase/messaging': { platforms: { ios: null } },
    // Android opens an iCalendar file instead, which needs no calendar permission.
    'react-native-add-calendar-event': { platforms: { android: null } },
  },
};
