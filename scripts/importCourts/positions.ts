import { latitudeField, longitudeField, type Coordinates } from '@jabstep/shared';
import { centroid } from '@turf/centroid';
import { round, sortBy, uniq } from 'es-toolkit';
import type { Geometry } from 'geojson';
import type { Columns } from './columns';
import { readCell, type Row } from './table';

// About 11 cm.
const COORDINATE_DECIMALS = 6;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// "40.83 N" or 40°50'03"N. NFKC turns a double prime into two primes.
const HEMISPHERE_PATTERN = /^([\d.]+)(?:°(?: ?([\d.]+)['′])?(?: ?([\d.]+)(?:"|′′))?)? ?([NSEW])$/i;
// "(40.83, -73.87)", latitude first, as Socrata and Opendatasoft write it.
const COORDINATE_PAIR_PATTERN = /(?:^|\() ?(-?\d+\.\d+) ?, ?(-?\d+\.\d+) ?\)?$/;
const WKT_PATTERN = /^(SRID=\d+;)?(MULTI)?(POINT|POLYGON|LINESTRING)\b/i;
const WKT_VERTEX_PATTERN = /(?<=[(,] ?)-?[\d.]+ -?[\d.]+/g;

export type PositionResult = { position: Coordinates } | { error: string };

/** Returns `NaN` if `rawText` is not an angle. Degrees never need a thousands separator. */
function parseDegrees(rawText: string): number {
  const text = rawText.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/°$/, '');
  if (DECIMAL_PATTERN.test(text)) return Number(text);
  const [, degrees, minutes = 0, seconds = 0, hemisphere = ''] =
    HEMISPHERE_PATTERN.exec(text) ?? [];
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function parsePosition(latitudeText: string, longitudeText: string): PositionResult {
  const lat = parseDegrees(latitudeText);
  const lng = parseDegrees(longitudeText);
  if (Number.isNaN(lat)) return { error: `latitude "${latitudeText}" is not a number` };
  if (Number.isNaN(lng)) return { error: `longitude "${longitudeText}" is not a number` };
  if (lat === 0 && lng === 0) return { error: 'no position (0, 0)' };
  if (!latitudeField.isValidSync(lat) || !longitudeField.isValidSync(lng)) {
    return {
      error: `latitude ${lat}, longitude ${lng} is out of range; positions must be WGS 84 degrees, not projected or swapped`,
    };
  }
  return {
    position: { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) },
  };
}

/** Some exporters write GeoJSON coordinates as strings. */
function parseCoordinateArray(value: unknown): unknown {
  return Array.isArray(value) ? value.map(parseCoordinateArray) : parseDegrees(String(value));
}

function calculateCentroid(geometry: Geometry): PositionResult {
  try {
    const coordinates = 'coordinates' in geometry && parseCoordinateArray(geometry.coordinates);
    const [lng, lat] = centroid({ ...geometry, coordinates } as Geometry).geometry.coordinates;
    return parsePosition(String(lat), String(lng));
  } catch {
    return { error: `no position (empty or malformed ${geometry.type})` };
  }
}

function parseCombinedCell(text: string): PositionResult | undefined {
  if (WKT_PATTERN.test(text)) {
    const vertices = uniq(text.match(WKT_VERTEX_PATTERN) ?? []);
    const coordinates = vertices.map((vertex) => vertex.split(' ').map(Number));
    return calculateCentroid({ type: 'MultiPoint', coordinates });
  }
  const [, latitudeText, longitudeText] = COORDINATE_PAIR_PATTERN.exec(text) ?? [];
  return latitudeText && longitudeText ? parsePosition(latitudeText, longitudeText) : undefined;
}

/**
 * Returns the first valid position among the row's geometry, its latitude and longitude columns and
 * its combined columns, or else the first error. `hasOverride` restricts it to the two columns.
 */
export function readPosition(row: Row, columns: Columns, hasOverride: boolean): PositionResult {
  if (row.parseError) return { error: row.parseError };
  const latitudeText = readCell(row, ...columns.lat);
  const longitudeText = readCell(row, ...columns.lng);
  const columnResult =
    latitudeText && longitudeText ? parsePosition(latitudeText, longitudeText) : undefined;
  const results = hasOverride
    ? [columnResult]
    : [
        row.geometry && calculateCentroid(row.geometry),
        columnResult,
        ...columns.position.map((columnKey) => parseCombinedCell(readCell(row, columnKey))),
      ];
  return (
    results.find((result) => result && 'position' in result) ??
    results.find(Boolean) ?? { error: 'no position' }
  );
}

/** Takes the middle element on each axis: a mean of two would be wrong across the antimeridian. */
export function calculateMedianPosition(positions: Coordinates[]): Coordinates | undefined {
  const middleIndex = Math.floor(positions.length / 2);
  const lat = sortBy(positions, ['lat'])[middleIndex]?.lat;
  const lng = sortBy(positions, ['lng'])[middleIndex]?.lng;
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
