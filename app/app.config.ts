import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
} from 'expo/config-plugins';

const VARIANTS = {
  parent: {
    name: 'Chore Tracker',
    slug: 'chore-tracker',
    scheme: 'choretracker',
    id: 'app.choretracker.parent',
    baseUrl: '/app',
    color: '#58CC02',
    sounds: ['./src/assets/sounds/sos_alarm.wav'],
    permissions: [],
  },
  child: {
    name: 'My Chores',
    slug: 'chore-tracker-child',
    scheme: 'choretracker-child',
    id: 'app.choretracker.child',
    baseUrl: '/child',
    color: '#1CB0F6',
    sounds: [],
    // Without it, Android may hold a reminder back by up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
};

const variant = process.env.APP_VARIANT || 'parent';
if (variant !== 'parent' && variant !== 'child') {
  throw new Error(`APP_VARIANT must be "parent" or "child", not "${variant}".`);
}

const app = VARIANTS[variant];
const image = (name: string) => `./src/assets/icons/${variant}/${name}.png`;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

// Expo would also put the web's base path in front of the assets inside a phone build.
const isPhoneBuild = ['export:embed', 'android', 'ios'].some((arg) => process.argv.includes(arg));

const config: ExpoConfig = {
  name: app.name,
  slug: app.slug,
  scheme: app.scheme,
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: image('icon'),
  ios: {
    bundleIdentifier: app.id,
    supportsTablet: true,
    entitlements:
      variant === 'parent'
        ? { 'com.apple.developer.usernotifications.time-sensitive': true }
        : undefined,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Connects to your family's server on your home network.",
    },
  },
  android: {
    package: app.id,
    adaptiveIcon: {
      foregroundImage: image('adaptive'),
      monochromeImage: image('monochrome'),
      backgroundColor: app.color,
    },
    permissions: ['android.permission.VIBRATE', ...app.permissions],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: image('favicon') },
  experiments: isPhoneBuild ? {} : { baseUrl: app.baseUrl },
  extra: { variant, hasMapsKey: mapsKey !== undefined },
  plugins: [
    'expo-font',
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: image('notification'), color: app.color, sounds: app.sounds }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-splash-screen',
      {
        image: image('splash'),
        imageWidth: 128,
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
  ],
};

// expo-sqlite keeps the family's data in Documents/SQLite, which iOS would copy to iCloud. The
// caches folder is no place for it: iOS empties that, unsent edits and all.
const KEEP_OUT_OF_BACKUPS = `    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(notBackedUp)`;

const withoutBackups = withAppDelegate(config, (ios) => {
  ios.modResults.contents = CodeGenerator.mergeContents({
    src: ios.modResults.contents,
    newSrc: KEEP_OUT_OF_BACKUPS,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    tag: 'keep-out-of-backups',
    comment: '//',
  }).contents;
  return ios;
});

// A family's own server on the home network seldom has a certificate.
export default withAndroidManifest(withoutBackups, (android) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  application.$['android:usesCleartextTraffic'] = 'true';
  return android;
});
