import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 3000;

/** The sync server's address, or null in a release build that was made without one. */
export function getApiBaseUrl(): string | null {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  // `hostUri` is Metro's "host:port", and `npm run dev` starts the server on the same host.
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return __DEV__ && metroHost ? `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}` : null;
}
