import { networkInterfaces } from 'node:os';
import { runWithDevApi } from '@food-journal/dev-server/run-dev-api.ts';
import { runMetro } from './run-metro.ts';

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(
    (interfaceAddresses) => interfaceAddresses ?? [],
  );
  const localAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!localAddress) throw new Error('This computer is on no IPv4 network. Join the network of the phone.');
  return localAddress.address;
}

const host = process.env.HOST ?? findLocalNetworkAddress();

await runWithDevApi({ host }, (apiUrl) =>
  runMetro({
    projectDirectory: 'dev/phone',
    args: ['start', '--dev-client'],
    environment: { REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_PUBLIC_API_PORT: new URL(apiUrl).port },
  }),
);
