import type { ReactNode } from 'react';

import { App } from '../src/app/App';
import type { Services } from '../src/services';
import { SystemOverlay } from './standIns/SystemOverlay';

export function DevApp({ services }: { services: Services }): ReactNode {
  return (
    <>
      <App services={services} />
      <SystemOverlay />
    </>
  );
}
