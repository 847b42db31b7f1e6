import '@expo/metro-runtime';
import { App } from '@food-journal/mobile/root/app.tsx';
import { routeContext } from '@food-journal/mobile/route-context.ts';
import { registerRootComponent } from 'expo';
import { createPreviewDependencies } from './create-preview-dependencies.ts';
import { trackFontScale } from './font-scale.ts';
import { ignoreChartPropWarning } from './ignore-chart-prop-warning.ts';

// `npm run dev` sets the variable. The end-to-end tests serve the API on the preview's own origin.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

ignoreChartPropWarning();
trackFontScale();

void createPreviewDependencies(apiUrl).then((dependencies) => {
  registerRootComponent(() => <App dependencies={dependencies} routeContext={routeContext} />);
});
