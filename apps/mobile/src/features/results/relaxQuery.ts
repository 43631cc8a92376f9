import { OPERATORS, type EmptyResultCause, type RouteQuery } from '@twinrail/planner';

export interface Relaxation {
  restriction: 'modes' | 'options' | 'via';
  query: RouteQuery;
}

/** The same search without the restriction that emptied it, when the rider set one. */
export function relaxQuery(query: RouteQuery, { kind }: EmptyResultCause): Relaxation | undefined {
  if (kind === 'excludedByOptions') {
    return {
      restriction: 'options',
      query: { ...query, icCardOnly: false, extraTransferMinutes: 0 },
    };
  }
  if (kind === 'nothingThroughVia') return { restriction: 'via', query: { ...query, viaId: null } };
  if (kind === 'stationNotServed' && query.modes.length < OPERATORS.length) {
    return { restriction: 'modes', query: { ...query, modes: OPERATORS } };
  }
  return undefined;
}
