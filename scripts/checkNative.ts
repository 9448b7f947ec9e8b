// Usage: tsx scripts/checkNative.ts
// Checks as much of the phone builds as needs no SDK: the generated native projects, and the JavaScript bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { FIREBASE_FILES } from './firebaseFiles';

const CONFIG_INPUTS = [
  'package.json',
  'app.config.ts',
  'react-native.config.js',
  'assets',
  'lib/theme/tokens.ts',
  'scripts/firebaseFiles.js',
];

/** In the app's own manifest. Gradle adds those of the libraries, which docs/phones.md lists. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
];
const IOS_PURPOSES = ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'];

const run = (command: string[], cwd = '.'): string =>
  execFileSync('npx', ['--no', '--', ...command], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const namesIn = (text: string, pattern: RegExp): string[] =>
  [...new Set([...text.matchAll(pattern)].map(([, name]) => name ?? ''))].sort();

function inTemporaryFolder(work: (folder: string) => void): void {
  const folder = mkdtempSync(join(tmpdir(), 'diabetes-care-native-'));
  try {
    work(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function checkAndroid(manifest: string): void {
  const asked = namesIn(manifest, /<uses-permission[^>]*"android\.permission\.(\w+)"(?![^>]*"remove")/g);
  assert.deepEqual(asked, ANDROID_PERMISSIONS);
  assert.match(manifest, /FINE_LOCATION" android:maxSdkVersion="30"/);
  assert.match(manifest, /usesPermissionFlags="neverForLocation"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:foregroundServiceType="specialUse"/);
  assert.match(manifest, /android:scheme="tel"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIos(infoPlist: string, entitlements: string): void {
  assert.deepEqual(namesIn(infoPlist, /<key>(\w+UsageDescription)</g), IOS_PURPOSES);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(entitlements, /usernotifications\.time-sensitive/);
}

/** Prebuild rewrites package.json, so it runs on a copy. */
function checkProjects(folder: string, withFirebase: boolean): void {
  const read = (path: string): string => readFileSync(join(folder, path), 'utf8');
  for (const path of CONFIG_INPUTS) cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  if (withFirebase) {
    writeFileSync(join(folder, FIREBASE_FILES.android), '{}');
    writeFileSync(join(folder, FIREBASE_FILES.ios), '<?xml version="1.0"?><plist version="1.0"><dict/></plist>');
  }
  run(['expo', 'prebuild', '--no-install'], folder);

  checkAndroid(read('android/app/src/main/AndroidManifest.xml'));
  checkIos(read('ios/DiabetesCare/Info.plist'), read('ios/DiabetesCare/DiabetesCare.entitlements'));
  assert.ok(existsSync(join(folder, 'android/app/src/main/res/raw/alarm.wav')));
  assert.equal(read('android/app/build.gradle').includes('crashlytics'), withFirebase);
  assert.equal(read('ios/DiabetesCare/AppDelegate.swift').includes('FirebaseApp.configure'), withFirebase);
  for (const platform of ['android', 'ios']) {
    const linking = run(['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform], folder);
    const linked = Object.keys(JSON.parse(linking).dependencies);
    assert.equal(linked.includes('@react-native-firebase/crashlytics'), withFirebase);
    assert.equal(linked.includes('react-native-notify-kit'), platform === 'android');
    assert.ok(linked.includes('react-native-ble-plx'));
  }
  console.log(`The native projects are as expected ${withFirebase ? 'with' : 'without'} Firebase files.`);
}

function checkBundles(folder: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  run(['expo', 'export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', folder]);
  console.log('The Android and iOS bundles build.');
}

for (const withFirebase of [false, true]) inTemporaryFolder((folder) => checkProjects(folder, withFirebase));
checkBundles('dist/native');
