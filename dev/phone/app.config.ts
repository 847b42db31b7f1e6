// Expo transpiles only this file; tsx handles the TypeScript that it imports.
import 'tsx/cjs';
import { createAppConfig } from '@food-journal/mobile/app.config.ts';

export default createAppConfig('../../apps/mobile/assets');
