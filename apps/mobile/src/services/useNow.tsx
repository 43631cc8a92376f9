import type { EpochMs } from '@twinrail/planner';
import { startOfMinute } from 'date-fns/startOfMinute';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useResumeEffect } from './useResumeEffect';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 1000;

const NowContext = createContext<EpochMs>(0);

function floorToMinute(instant: EpochMs): EpochMs {
  return startOfMinute(instant).getTime();
}

/** Polls the clock, so that a change to the device's time shows at once too. */
export function NowProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(() => floorToMinute(clock.now()));

  useResumeEffect(() => setNow(floorToMinute(clock.now())));
  useEffect(() => {
    const timer = setInterval(() => setNow(floorToMinute(clock.now())), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return <NowContext value={now}>{children}</NowContext>;
}

/** The start of the current minute, for rendering. Event handlers read the clock instead. */
export function useNow(): EpochMs {
  return use(NowContext);
}
