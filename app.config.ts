import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Diabetes Care',
  slug: 'diabetes-care-monitoring',
  scheme: 'diabetescare',
  version,
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;
