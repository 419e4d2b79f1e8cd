export interface Position {
  lat: number;
  lng: number;
}

export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

/** Cell ids from `row * COLUMN_COUNT + firstColumn` to `row * COLUMN_COUNT + lastColumn`, for each row. */
export interface GridBounds {
  firstRow: number;
  lastRow: number;
  firstColumn: number;
  lastColumn: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const STEPS_PER_DEGREE = 100;
const ROW_COUNT = 180 * STEPS_PER_DEGREE;
export const COLUMN_COUNT = 360 * STEPS_PER_DEGREE;

function getRowIndex(lat: number): number {
  return Math.min(Math.max(Math.floor((lat + 90) * STEPS_PER_DEGREE), 0), ROW_COUNT - 1);
}

function getColumnIndex(lng: number): number {
  return Math.floor((lng + 180) * STEPS_PER_DEGREE);
}

/** Returns the centre of the cell around `position`. Cells are about 1.1 km square at every latitude. */
export function snapToGrid(position: Position): Position {
  const lat = (getRowIndex(position.lat) + 0.5) / STEPS_PER_DEGREE - 90;
  const cellCount = Math.round(COLUMN_COUNT * Math.cos(lat * RADIANS_PER_DEGREE));
  const cellIndex = Math.floor(((position.lng + 180) / 360) * cellCount) % cellCount;
  const lng = ((cellIndex + 0.5) / cellCount) * 360 - 180;
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(9)) };
}

/** Returns the row-major id of a snapped position. */
export function getCellId({ lat, lng }: Position): number {
  return getRowIndex(lat) * COLUMN_COUNT + getColumnIndex(lng);
}

export function getUnitVector(position: Position): UnitVector {
  const lat = position.lat * RADIANS_PER_DEGREE;
  const lng = position.lng * RADIANS_PER_DEGREE;
  return { x: Math.cos(lat) * Math.cos(lng), y: Math.cos(lat) * Math.sin(lng), z: Math.sin(lat) };
}

/** Returns the squared distance between two unit vectors that are `distanceKm` apart on the surface. */
export function getSquaredChord(distanceKm: number): number {
  return (2 * Math.sin(distanceKm / (2 * EARTH_RADIUS_KM))) ** 2;
}

export function convertSquaredChordToKm(squaredChord: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(squaredChord) / 2, 1));
}

export function getDistanceKm(first: Position, second: Position): number {
  const from = getUnitVector(first);
  const to = getUnitVector(second);
  return convertSquaredChordToKm(
    (from.x - to.x) ** 2 + (from.y - to.y) ** 2 + (from.z - to.z) ** 2,
  );
}

/** Returns bounds that contain each cell within `radiusKm` of `center` exactly once. */
export function getGridBounds(center: Position, radiusKm: number): GridBounds {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latSpan = angle / RADIANS_PER_DEGREE;
  const firstRow = getRowIndex(center.lat - latSpan);
  const lastRow = getRowIndex(center.lat + latSpan);
  if (Math.abs(center.lat) + latSpan >= 89.999)
    return { firstRow, lastRow, firstColumn: 0, lastColumn: COLUMN_COUNT - 1 };

  const lngSpan =
    Math.asin(Math.sin(angle) / Math.cos(center.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const firstColumn = getColumnIndex(center.lng - lngSpan);
  const lastColumn = getColumnIndex(center.lng + lngSpan);
  // Columns past the antimeridian overflow into the adjacent row's ids, which one more row offsets.
  return {
    firstRow: lastColumn >= COLUMN_COUNT ? firstRow - 1 : firstRow,
    lastRow: firstColumn < 0 ? lastRow + 1 : lastRow,
    firstColumn,
    lastColumn,
  };
}
