// Stand-ins for the native modules that jest-expo does not cover.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  Polyline: 'MapPolyline',
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
  FontDisplay: { SWAP: 'swap' },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `choretracker://${path.replace(/^\//, '')}`,
}));
jest.mock('expo-notifications', () => {
  const listener = () => jest.fn(() => ({ remove() {} }));
  const granted = () => jest.fn(async () => ({ granted: true, canAskAgain: true }));
  return {
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    addNotificationReceivedListener: listener(),
    addNotificationResponseReceivedListener: listener(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    getPermissionsAsync: granted(),
    requestPermissionsAsync: granted(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: null })),
    scheduleNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
  };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
}));
// Nothing is painted here.
jest.mock('@/hooks/useAfterPaint', () => ({ useAfterPaint: (value: unknown) => value }));

// Nor does a test take a moment to aim, and nothing has a place.
jest.mock('@/hooks/useSettled', () => ({ useSettled: () => true }));
Object.assign(jest.requireActual('react-native').View.prototype, {
  getBoundingClientRect: () => ({ top: 0, height: 0 }),
});

// The mock of Reanimated makes no worklets, which gesture-handler reports for every swipeable row.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('are worklets and some are not')) logError(message, ...rest);
};
