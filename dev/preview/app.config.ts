// Expo transpiles only this file; tsx handles the TypeScript that it imports.
import 'tsx/cjs';
import { createAppConfig } from '@food-journal/mobile/app.config.ts';
import type { ExpoConfig } from 'expo/config';

const ASSET_DIRECTORY = '../../apps/mobile/assets';

export default {
  ...createAppConfig(ASSET_DIRECTORY),
  platforms: ['web'],
  web: { output: 'single', favicon: `${ASSET_DIRECTORY}/splash-icon.png` },
  // The other plugins only configure native projects.
  plugins: [['expo-router', { sitemap: false }]],
} satisfies ExpoConfig;
