import fc from 'fast-check';
import { getOffsetPosition } from '../../../../test/driving';
import type { MapRegion } from '../../../core/services';
import {
  createStopIndex,
  getExpansionRegion,
  getVisiblePins,
} from './cluster.util';
import type { MapStop } from './map-stop.util';
import { createRegionAround } from './region.util';

const viewport = {
  region: createRegionAround(getOffsetPosition(0)),
  widthPx: 390,
};

function buildStop(id: string, northFt: number, eastFt = 0) {
  return { id, ...getOffsetPosition(northFt, eastFt) } as MapStop;
}

function getStopCounts(ownStops: MapStop[], extraStops: MapStop[] = []) {
  return getVisiblePins(createStopIndex(ownStops), extraStops, viewport).map(
    pin => pin.stopCount,
  );
}

describe('getVisiblePins', () => {
  it('keeps distant stops apart', () => {
    expect(
      getStopCounts([buildStop('a', -1500), buildStop('b', 1500)]),
    ).toEqual([1, 1]);
  });

  it('merges stops that would overlap', () => {
    expect(getStopCounts([buildStop('a', 0), buildStop('b', 100)])).toEqual([
      2,
    ]);
  });

  it('merges an extra stop into an indexed cluster', () => {
    expect(
      getStopCounts(
        [buildStop('a', 0), buildStop('b', 100)],
        [buildStop('c', 50)],
      ),
    ).toEqual([3]);
  });

  it('omits stops outside the region', () => {
    expect(getStopCounts([buildStop('a', 50_000)])).toEqual([]);
  });

  it('assigns each stop in the region to exactly one pin', () => {
    const offsetFt = fc.integer({ min: -1500, max: 1500 });
    const property = fc.property(
      fc.array(fc.tuple(offsetFt, offsetFt), { maxLength: 60 }),
      offsets => {
        const stops = offsets.map((offset, index) =>
          buildStop(String(index), ...offset),
        );
        const pins = getVisiblePins(
          createStopIndex(stops.slice(10)),
          stops.slice(0, 10),
          viewport,
        );

        expect(
          pins.flatMap(pin => pin.getStops().map(stop => stop.id)).sort(),
        ).toEqual(stops.map(stop => stop.id).sort());
      },
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('draws 5,000 stops with fewer than 150 markers', () => {
    const stops = Array.from({ length: 5000 }, (_, index) =>
      buildStop(
        String(index),
        Math.floor(index / 70) * 70 - 2500,
        (index % 70) * 55 - 1900,
      ),
    );

    expect(getStopCounts(stops).length).toBeLessThan(150);
  });
});

describe('getExpansionRegion', () => {
  it('is null for stops at the same coordinates', () => {
    expect(
      getExpansionRegion([buildStop('a', 0), buildStop('b', 0)], viewport),
    ).toBeNull();
  });

  it('becomes null after a few zooms on any cluster', () => {
    const stops = [buildStop('a', 0), buildStop('b', 60)];
    let region: MapRegion | null = viewport.region;
    for (let pressCount = 0; region && pressCount < 5; pressCount++) {
      region = getExpansionRegion(stops, { region, widthPx: 320 });
    }

    expect(region).toBeNull();
  });
});
