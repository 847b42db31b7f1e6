import type { Flags } from './flags.ts';

/** Bundled with the app and the server. The server's `FEATURE_FLAGS` setting overrides single values. */
export const DEFAULT_FLAGS: Flags = {
  recognitionModelVersion: 'stable',
  challengeTemplates: ['home_cooking', 'more_veg', 'water_goal', 'custom'],
};
