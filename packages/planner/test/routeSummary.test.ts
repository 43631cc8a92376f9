import { describe, expect, it } from 'vitest';

import { dominatesRoute, getGeneralizedCost } from '../src/routeSummary';

const ROUTE = { departure: 100, arrival: 300, fare: 500, transferCount: 1 };

describe('getGeneralizedCost', () => {
  it('adds the fare, the minutes and 20 per transfer', () => {
    expect(getGeneralizedCost({ ...ROUTE, transferCount: 2 })).toBe(740);
  });
});

describe('dominatesRoute', () => {
  it.each([
    ['is equal', {}, false],
    ['departs later', { departure: 101 }, true],
    ['arrives earlier', { arrival: 299 }, true],
    ['is cheaper', { fare: 499 }, true],
    ['departs earlier, however cheap', { departure: 99, fare: 1 }, false],
    ['arrives later, however cheap', { arrival: 301, fare: 1 }, false],
    ['has another transfer, however fast', { transferCount: 2, arrival: 150 }, false],
    ['saves a transfer and arrives 5 minutes later', { transferCount: 0, arrival: 305 }, true],
    ['saves a transfer and arrives 6 minutes later', { transferCount: 0, arrival: 306 }, false],
    ['saves a transfer for NT$20', { transferCount: 0, fare: 520 }, true],
    ['saves a transfer for NT$21', { transferCount: 0, fare: 521 }, false],
    ['saves 30 minutes for NT$30', { arrival: 270, fare: 530 }, true],
    ['saves 30 minutes for NT$31', { arrival: 270, fare: 531 }, false],
  ])('for a route that %s (%j) returns %s', (_, overrides, expected) => {
    expect(dominatesRoute({ ...ROUTE, ...overrides }, ROUTE)).toBe(expected);
  });
});
