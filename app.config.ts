import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { version } from './package.json';
import { FIREBASE_FILES, hasFirebase } from './scripts/firebaseFiles';

const APP_ID = process.env.APP_ID ?? 'org.example.diabetescare';
// Expo compiles this file, but not the ones that it imports.
const tokens: typeof import('./lib/theme/tokens') = requireTypeScript('./lib/theme/tokens.ts', __filename);
const { light, dark } = tokens.PALETTES;

/** Android 11 and later hide the dialer from an app that has not said it looks for one. */
const withDialerQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    };
    if (!JSON.stringify(manifest.queries).includes('"tel"')) manifest.queries.push({ intent: [intent] });
    return mod;
  });

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

export default withDialerQuery({
  name: 'Diabetes Care',
  slug: 'diabetes-care-monitoring',
  scheme: 'diabetescare',
  version,
  icon: './assets/icons/app.png',
  userInterfaceStyle: 'automatic',
  extra: { crashReports: hasFirebase },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleLocalizations: ['en', 'es'],
      LSApplicationQueriesSchemes: ['tel'],
      NSLocalNetworkUsageDescription: 'To reach your facility’s server.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: light.primary,
    },
    permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icons/rounded.png', themeColor: light.primary },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/rounded.png',
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: light.primary, sounds: ['./assets/sounds/alarm.wav'] },
    ],
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: 'To read glucose meters, pressure cuffs and scales.' },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          // Android 15 ends a data-sync service after 6 hours, which is half a shift.
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype: 'Receives resident safety alerts from the care home server during a shift',
          },
        },
      },
    ],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
});
