import { OPERATORS, type RouteQuery } from '../src';
import { DEFAULT_DATE } from './buildSnapshot';

/** Defaults to A to B, departing at 08:00 on `DEFAULT_DATE`, on both operators. */
export function buildQuery(overrides: Partial<RouteQuery> = {}): RouteQuery {
  return {
    fromId: 'A',
    toId: 'B',
    viaId: null,
    date: DEFAULT_DATE,
    time: '08:00',
    timeMode: 'departure',
    modes: OPERATORS,
    icCardOnly: false,
    extraTransferMinutes: 0,
    earliestDepAt: null,
    ...overrides,
  };
}
