import { Platform } from 'react-native';

/** Only a development build can be made without an address: metro.config.js refuses any other. */
const ON_THIS_MACHINE = 'http://localhost:3000';

/** Where the firm's server is: a build setting on phones. The web app is served by it, so there it is the page's own. */
export const serverOrigin = (): string =>
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL || ON_THIS_MACHINE).replace(/\/+$/, '');
