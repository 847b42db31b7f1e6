import { createFakeAuthorizationBrowser } from '@food-journal/fakes/phone/authorization-browser.ts';
import {
  createFakeBillingProvider,
  parseFakeStoreScenario,
} from '@food-journal/fakes/phone/billing-provider.ts';
import { createFakeHealthStore } from '@food-journal/fakes/phone/health-store.ts';
import { createDeviceDependencies } from '@food-journal/mobile/adapters/create-device-dependencies.ts';
import type { AppDependencies } from '@food-journal/mobile/dependencies/app-dependencies.ts';
import { App } from '@food-journal/mobile/root/app.tsx';
import { routeContext } from '@food-journal/mobile/route-context.ts';
import { registerRootComponent } from 'expo';
import { getDevApiUrl } from './get-dev-api-url.ts';

const deviceDependencies = createDeviceDependencies(getDevApiUrl());

const dependencies: AppDependencies = {
  ...deviceDependencies,
  authorizationBrowser: createFakeAuthorizationBrowser(deviceDependencies.dialogs),
  billingProvider: createFakeBillingProvider({
    ...deviceDependencies,
    scenario: parseFakeStoreScenario(process.env.EXPO_PUBLIC_FAKE_STORE),
  }),
  healthStore: createFakeHealthStore(deviceDependencies),
};

registerRootComponent(() => <App dependencies={dependencies} routeContext={routeContext} />);
