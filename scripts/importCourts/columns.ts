import { intersection } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { CommandError } from '../lib/cli';
import type { ColumnOverrides } from './options';
import { createColumnKey, type Table } from './table';

const MAX_COLUMN_LIST_LENGTH = 600;

/** The usual column keys for each role, in order of preference. */
const USUAL_COLUMN_KEYS = {
  name: `courtname name facilityname sitename parkname propertyname locationname placename
    officialname nameen title court facility site park venue label nom nombre nome naam bezeichnung`,
  lat: 'lat latitude latitud latitudine breitengrad latdd gpslat y pointy ycoord ycoordinate',
  lng: `lng lon long longitude longitud longitudine langengrad londd gpslon gpslng
    x pointx xcoord xcoordinate`,
  position: `wkt geometry geom thegeom shape multipolygon polygon point geopoint geopoint2d
    coordinates latlng latlon latlong geolocation location location1`,
  id: 'id courtid facilityid propid objectid fid',
  area: `addrstreet street address streetaddress neighborhood neighbourhood addrsuburb suburb
    district addrcity city`,
  kind: 'kind type category courttype facilitytype indooroutdoor leisure building',
};

type ColumnRole = keyof typeof USUAL_COLUMN_KEYS;

/** The keys of the table's columns for each role, in order of preference. */
export type Columns = Record<ColumnRole, string[]>;

function findColumnKeys(columnNames: string[], role: ColumnRole, override?: string): string[] {
  const candidateKeys = override
    ? [createColumnKey(override)]
    : USUAL_COLUMN_KEYS[role].split(/\s+/);
  return intersection(candidateKeys, columnNames.map(createColumnKey));
}

/** Counts the roles that `cells` would fill as a header row. */
export function countRecognizedColumns(cells: string[], overrides: ColumnOverrides): number {
  return [
    findColumnKeys(cells, 'name', overrides.name),
    findColumnKeys(cells, 'lat', overrides.lat),
    findColumnKeys(cells, 'lng', overrides.lng),
    findColumnKeys(cells, 'position'),
  ].filter((columnKeys) => columnKeys.length > 0).length;
}

function describeColumns({ columnNames }: Table): string {
  return `The columns are: ${truncate(columnNames.join(', '), { length: MAX_COLUMN_LIST_LENGTH })}`;
}

export function assertColumnExists(table: Table, optionName: string, columnName: string): void {
  if (!table.columnNames.map(createColumnKey).includes(createColumnKey(columnName))) {
    throw new CommandError(
      `--${optionName}: the file has no column "${columnName}". ${describeColumns(table)}`,
    );
  }
}

function assertPositionSource(table: Table, { lat, lng, position }: Columns): void {
  if (lat.length > 0 && lng.length > 0) return;
  if (position.length > 0 || table.rows.some((row) => row.geometry)) return;
  throw new CommandError(
    `No latitude and longitude columns were recognised. Name them with --lat and --lng. ${describeColumns(table)}`,
  );
}

export function resolveColumns(table: Table, overrides: ColumnOverrides): Columns {
  for (const optionName of ['name', 'lat', 'lng'] as const) {
    const columnName = overrides[optionName];
    if (columnName) assertColumnExists(table, optionName, columnName);
  }
  const { columnNames } = table;
  const columns = {
    name: findColumnKeys(columnNames, 'name', overrides.name),
    lat: findColumnKeys(columnNames, 'lat', overrides.lat),
    lng: findColumnKeys(columnNames, 'lng', overrides.lng),
    position: findColumnKeys(columnNames, 'position'),
    id: findColumnKeys(columnNames, 'id'),
    area: findColumnKeys(columnNames, 'area'),
    kind: findColumnKeys(columnNames, 'kind'),
  };
  assertPositionSource(table, columns);
  return columns;
}
