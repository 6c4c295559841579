import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Skeg',
  slug: 'skeg',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { feedbackAddress: 'feedback@skeg.example' },
};

export default config;
