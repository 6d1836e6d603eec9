import { formatDistance, getDistanceFt } from '.';

describe('getDistanceFt', () => {
  it('measures one degree of latitude as 69.09 miles', () => {
    const distanceFt = getDistanceFt({ lat: 40, lng: 5 }, { lat: 41, lng: 5 });
    expect(distanceFt / 5280).toBeCloseTo(69.09, 2);
  });

  it('takes the short path across the antimeridian', () => {
    const distanceFt = getDistanceFt(
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
    );
    expect(distanceFt / 5280).toBeCloseTo(69.09, 2);
  });
});

describe('formatDistance', () => {
  it.each([
    [640, '640 ft'],
    [644, '640 ft'],
    [996, '0.2 mi'],
    [1.34 * 5280, '1.3 mi'],
  ])('formats %d ft as "%s" in imperial units', (distanceFt, expected) => {
    expect(formatDistance(distanceFt, 'imperial')).toBe(expected);
  });

  it.each([
    [640, '195 m'],
    [3280, '1.0 km'],
    [5280, '1.6 km'],
  ])('formats %d ft as "%s" in metric units', (distanceFt, expected) => {
    expect(formatDistance(distanceFt, 'metric')).toBe(expected);
  });
});
