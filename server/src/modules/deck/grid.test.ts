import fc from 'fast-check';
import { expect, it } from 'vitest';

import { COLUMN_COUNT, getCellId, getDistanceKm, getGridBounds, snapToGrid } from './grid';

const createCoordinate = (limit) =>
  fc
    .oneof(
      fc.integer({ min: -limit * 1e4, max: limit * 1e4 }),
      fc.integer({ min: (limit - 3) * 1e4, max: limit * 1e4 }),
      fc.integer({ min: -limit * 1e4, max: (3 - limit) * 1e4 }),
    )
    .map((steps) => steps / 1e4);
const position = fc.record({ lat: createCoordinate(90), lng: createCoordinate(180) });

it('measures 878 km from Berlin to Paris', () => {
  expect(getDistanceKm({ lat: 52.52, lng: 13.405 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(
    877.5,
    0,
  );
});

it('snaps idempotently and by under 1 km', () => {
  fc.assert(
    fc.property(position, (original) => {
      const snapped = snapToGrid(original);
      expect(snapToGrid(snapped)).toEqual(snapped);
      expect(getDistanceKm(original, snapped)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

it.each([0.001, 0.5, 30, 60, 89.99])('gives each cell at latitude %d its own id', (lat) => {
  const cells = Array.from({ length: 72_000 }, (_, index) =>
    snapToGrid({ lat, lng: index / 200 - 179.9975 }),
  );

  expect(new Set(cells.map(getCellId)).size).toBe(new Set(cells.map(({ lng }) => lng)).size);
});

it('bounds every cell in the radius exactly once', () => {
  fc.assert(
    fc.property(
      position,
      fc.integer({ min: -180, max: 180 }),
      createCoordinate(180),
      (center, latOffset, lng) => {
        const cell = snapToGrid({ lat: center.lat + latOffset / 100, lng });
        const distanceKm = getDistanceKm(center, cell);
        fc.pre(distanceKm < 200);

        const { firstRow, lastRow, firstColumn, lastColumn } = getGridBounds(
          center,
          distanceKm + 0.001,
        );
        const columns = Array.from(
          { length: lastRow - firstRow + 1 },
          (_, index) => getCellId(cell) - (firstRow + index) * COLUMN_COUNT,
        );
        expect(
          columns.filter((column) => column >= firstColumn && column <= lastColumn),
        ).toHaveLength(1);
      },
    ),
    { seed: 2, numRuns: 5000 },
  );
});
