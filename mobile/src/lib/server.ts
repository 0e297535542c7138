import { Platform } from 'react-native';

/** Where the firm's server is. The web app is served by it, so there the origin is its own. */
export const serverOrigin = (): string =>
  (process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? '' : 'http://localhost:3000')).replace(/\/+$/, '');
