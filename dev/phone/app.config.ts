import { createAppConfig } from '@food-journal/mobile/app.config.ts';

export default createAppConfig('../../apps/mobile/assets');
