import { registerRootComponent } from 'expo';
import { createDeviceDependencies } from './src/adapters/create-device-dependencies.ts';
import { App } from './src/root/app.tsx';
import { routeContext } from './src/route-context.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const dependencies = createDeviceDependencies(apiUrl);

registerRootComponent(() => <App dependencies={dependencies} routeContext={routeContext} />);
