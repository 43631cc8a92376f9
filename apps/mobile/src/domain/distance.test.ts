import { measureDistanceKm } from './distance';

const TAIPEI = { lat: 25.0478, lng: 121.517 };
const KAOHSIUNG = { lat: 22.6394, lng: 120.3025 };

describe('measureDistanceKm', () => {
  it('agrees with the great-circle distance over the length of Taiwan', () => {
    expect(measureDistanceKm(TAIPEI, KAOHSIUNG)).toBeCloseTo(294.9, 0);
  });

  it('shortens a degree of longitude with latitude', () => {
    expect(measureDistanceKm({ lat: 25, lng: 121 }, { lat: 25, lng: 122 })).toBeCloseTo(100.8, 1);
  });
});
