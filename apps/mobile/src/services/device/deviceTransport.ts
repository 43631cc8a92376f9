import { fetch } from 'expo/fetch';

import type { Transport } from '../../api/apiClient';

/** Expo's fetch streams the body, which download progress and the stall timeout need. */
export const deviceTransport: Transport = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
};
