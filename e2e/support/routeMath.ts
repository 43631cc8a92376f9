import type { LegValues } from './parseText';

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sortAscending(values: number[]): number[] {
  return [...values].sort((a, b) => a - b);
}

export function listWaitMinutes(legs: LegValues[]): number[] {
  return legs.flatMap((leg, index) => {
    const nextLeg = legs[index + 1];
    return nextLeg ? nextLeg.departure - leg.arrival : [];
  });
}
