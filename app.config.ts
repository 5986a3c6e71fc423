import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Driving Tracker',
  slug: 'driving-tracker-leaderboard',
  scheme: 'drivingtracker',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: ['expo-router'],
};

export default config;
