import { getElement } from '../getElement';
import type { FareRow } from '../snapshot';
import type { FaresByStation } from './network';

type FareClass = Pick<FareRow, 'type' | 'fareDirection'>;
type FareMatrix = readonly (FaresByStation | undefined)[];

/** One matrix per fare class, indexed by boarding and then alighting station in axis order. */
export type FareTable = ReadonlyMap<string, FareMatrix>;

function getFareClassKey({ type, fareDirection }: FareClass): string {
  return `${type}/${fareDirection}`;
}

/** Fares are not symmetric, so a reversed axis needs the transposed matrices. */
export function buildFareTable(fareRows: FareRow[], isReversed: boolean): FareTable {
  const table = new Map<string, number[][]>();
  for (const fareRow of fareRows) {
    const { fromIndex, toIndexes, adultNtd } = fareRow;
    const key = getFareClassKey(fareRow);
    const matrix = table.get(key) ?? [];
    table.set(key, matrix);
    toIndexes.forEach((toIndex, columnIndex) => {
      const fares = (matrix[isReversed ? toIndex : fromIndex] ??= []);
      fares[isReversed ? fromIndex : toIndex] = getElement(adultNtd, columnIndex);
    });
  }
  return table;
}

export function getFareMatrix(table: FareTable, fareClass: FareClass): FareMatrix {
  return table.get(getFareClassKey(fareClass)) ?? [];
}
