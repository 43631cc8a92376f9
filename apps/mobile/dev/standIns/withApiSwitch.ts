import { delay } from 'es-toolkit/promise/delay';

import type { Transport } from '../../src/api/apiClient';
import { useSwitches } from '../switches';

const DELAYS_MS = { slow: 3000, timeout: 60_000 };

/** Puts the faults of the `api` switch in front of `transport`. */
export function withApiSwitch(transport: Transport): Transport {
  return {
    ...transport,
    async fetch(url, init) {
      const { api } = useSwitches.getState();
      if (api === 'offline') throw new TypeError('api switch is "offline"');
      if (api === 'error') return new Response(null, { status: 500 });
      if (api !== 'ok') await delay(DELAYS_MS[api], init);
      return transport.fetch(url, init);
    },
  };
}
