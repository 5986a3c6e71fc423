import type { ExpoConfig } from 'expo/config';
import english from './plugins/locales/en.json';

const APP_ID = process.env.APP_ID ?? 'app.drivingtracker.leaderboard';
const ACCENT = '#6366f1';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;
// `npm run server`, as the iOS Simulator sees it. A real phone needs API_URL.
const apiUrl = (process.env.API_URL ?? 'http://localhost:4000').replace(/\/+$/, '');

const config: ExpoConfig = {
  name: 'Driving Tracker',
  slug: 'driving-tracker-leaderboard',
  scheme: 'drivingtracker',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './plugins/locales/en.json', ja: './plugins/locales/ja.json' },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, CFBundleAllowMixedLocalizations: true, NSSupportsLiveActivities: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
    // The template and the libraries ask for these. The system's photo picker needs none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Only the web export is served under a path. On a phone it would be put in front of every link.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { apiUrl, hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    // First, because a plugin's changes are applied after those of the plugins listed below it.
    './plugins/withoutRemoteWakes.js',
    // The scene life cycle, which builds made with Xcode 27 must use.
    './plugins/withBackgroundLaunch.js',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // It warns of a missing Apple team, which the web export has no use for.
    ...(process.env.WEB_BASE_URL ? [] : ['@bacons/apple-targets']),
    'expo-router',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-sqlite',
    'expo-status-bar',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: ACCENT }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidMotionActivityEnabled: true,
        androidForegroundServiceIcon: './assets/mark.png',
      },
    ],
  ],
};

export default config;
