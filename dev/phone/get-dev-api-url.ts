import Constants from 'expo-constants';

/** The dev API runs on the computer that serves the bundle, so its host name is Metro's. */
export function getDevApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri;
  const apiPort = process.env.EXPO_PUBLIC_API_PORT;
  if (!metroHost || !apiPort) throw new Error('Start the development build with `npm run dev:phone`');
  return `http://${new URL(`http://${metroHost}`).hostname}:${apiPort}`;
}
