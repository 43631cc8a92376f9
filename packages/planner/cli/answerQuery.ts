import { toIsoInstant, type Leg, type Route, type Timetable } from '../src';
import { measureSearch } from './measure';
import { parseQuery } from './parseQuery';
import { getErrorMessage } from './runCommand';

interface LegOutput extends Pick<
  Leg,
  'operator' | 'trainNumber' | 'boardId' | 'alightId' | 'fareNtd'
> {
  depAt: string;
  arrAt: string;
}

export interface RouteOutput extends Pick<Route, 'totalMinutes' | 'waitMinutes' | 'totalFareNtd'> {
  legs: LegOutput[];
}

export type Answer = { elapsedMs: number; routes: RouteOutput[] } | { error: string };

function formatLeg(leg: Leg): LegOutput {
  const { operator, trainNumber, boardId, alightId, fareNtd } = leg;
  const depAt = toIsoInstant(leg.depAt);
  const arrAt = toIsoInstant(leg.arrAt);
  return { operator, trainNumber, boardId, alightId, depAt, arrAt, fareNtd };
}

function formatRoute({ totalMinutes, waitMinutes, totalFareNtd, legs }: Route): RouteOutput {
  return { totalMinutes, waitMinutes, totalFareNtd, legs: legs.map(formatLeg) };
}

/** Answers an invalid line too, so that output lines stay aligned with input lines. */
export function answerQuery(timetable: Timetable, line: string): Answer {
  try {
    const { result, elapsedMs } = measureSearch(timetable, parseQuery(line));
    return { elapsedMs: Number(elapsedMs.toFixed(3)), routes: result.routes.map(formatRoute) };
  } catch (error) {
    return { error: getErrorMessage(error) };
  }
}
