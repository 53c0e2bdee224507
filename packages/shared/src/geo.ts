import { distanceBetween } from 'geofire-common';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const KM_PER_DEGREE = 111.19;
const GRID_ROW_DEGREES = 0.0045;

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Rows nearer the poles have fewer columns, which keeps every cell about 500 m wide. */
function getColumnCount(row: number): number {
  const latitudeRadians = (row * GRID_ROW_DEGREES * Math.PI) / 180;
  return Math.round((360 / GRID_ROW_DEGREES) * Math.cos(latitudeRadians));
}

export function getGridCellId({ lat, lng }: Coordinates): string {
  const row = Math.round(lat / GRID_ROW_DEGREES);
  const columnCount = getColumnCount(row);
  const column = Math.floor(((lng + 180) / 360) * columnCount) % columnCount;
  return `${row}:${column}`;
}

export function getGridCellCenter(cellId: string): Coordinates {
  const [row, column] = cellId.split(':').map(Number) as [number, number];
  const lng = ((column + 0.5) / getColumnCount(row)) * 360 - 180;
  return { lat: Number((row * GRID_ROW_DEGREES).toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export function snapToGrid(coordinates: Coordinates): Coordinates {
  return getGridCellCenter(getGridCellId(coordinates));
}

/** Rounds to 0.5 km, the precision of snapped positions. */
export function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'under 1 km' : `about ${Math.round(distanceKm * 2) / 2} km`;
}
