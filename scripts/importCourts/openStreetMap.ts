import { createColumnKey, readCell, type Row, type Table } from './table';

export const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)';

const OSM_COLUMN_KEYS = ['osmid', 'osmwayid', 'osmtype', 'othertags'];
const ELEMENT_REFERENCE_PATTERN = /^(node|way|relation)\/\d+$/;
// ogr2ogr puts the tags that have no column of their own into `other_tags`, in hstore syntax.
const HSTORE_SPORT_PATTERN = /"sport"=>"([^"]*)"/;

/** Returns "way/123", or only the id if the export has no element type, or `''`. */
export function readElementReference(row: Row): string {
  const id = readCell(row, 'osmid', 'osmwayid', 'id');
  const reference = `${readCell(row, 'osmtype', 'type')}/${id}`;
  return ELEMENT_REFERENCE_PATTERN.test(reference) ? reference : id;
}

export function isOpenStreetMapTable({ columnNames, rows, credit = '' }: Table): boolean {
  return (
    /openstreetmap/i.test(credit) ||
    columnNames.some(
      (name) => name === '@lat' || OSM_COLUMN_KEYS.includes(createColumnKey(name)),
    ) ||
    rows.some(
      (row) =>
        readCell(row, 'leisure') === 'pitch' ||
        ELEMENT_REFERENCE_PATTERN.test(readElementReference(row)),
    )
  );
}

export function hasSportTags({ columnNames }: Table): boolean {
  return columnNames.some((name) => ['sport', 'othertags'].includes(createColumnKey(name)));
}

export function isBasketball(row: Row): boolean {
  const sport =
    readCell(row, 'sport') || HSTORE_SPORT_PATTERN.exec(readCell(row, 'othertags'))?.[1];
  return /basketball/i.test(sport ?? '');
}
