import { calculateMapRegion } from './mapRegion.ts';

const CENTER = { lat: 60, lng: 10 };

describe('calculateMapRegion', () => {
  it('ignores a point beyond the nearest eight', () => {
    const points = [{ lat: 61, lng: 10 }, ...Array(8).fill({ lat: 60.01, lng: 10 })];

    expect(calculateMapRegion(CENTER, points).latitudeSpan).toBeCloseTo(0.026);
  });

  it('spans twice as many degrees of longitude at 60° north', () => {
    const { latitudeSpan, longitudeSpan } = calculateMapRegion(CENTER, []);

    expect(longitudeSpan / latitudeSpan).toBeCloseTo(2);
  });
});
