import {
  calculateDistanceKm,
  createUniquenessKey,
  formatCount,
  type Coordinates,
} from '@jabstep/shared';
import { sortBy } from 'es-toolkit';
import { CommandError } from '../lib/cli';
import { assertColumnExists, type Columns } from './columns';
import { hasSportTags, isBasketball } from './openStreetMap';
import type { ColumnOverrides, RowCondition } from './options';
import { calculateMedianPosition, readPosition } from './positions';
import { createColumnKey, readCell, type Row, type Table } from './table';

// Even if all of them fall in one tile, their pins fit in Firestore's 1 MiB document.
export const MAX_ROW_COUNT = 10_000;
const MAX_DISTANCE_FROM_MEDIAN_KM = 500;

export type LocatedRow = Row & Coordinates;

export interface SkippedRow {
  rowNumber: number;
  name: string;
  reason: string;
}

/** Applies `conditions` and the basketball filter. `notes` say how many rows each one removed. */
export function filterRows(
  table: Table,
  conditions: RowCondition[],
  isOpenStreetMap: boolean,
): { rows: Row[]; notes: string[] } {
  let { rows } = table;
  const notes: string[] = [];

  function applyFilter(description: string, predicate: (row: Row) => boolean): void {
    const previousCount = rows.length;
    rows = rows.filter(predicate);
    notes.push(`Kept ${rows.length} of ${formatCount(previousCount, 'row')}: ${description}.`);
  }

  for (const { column, text } of conditions) {
    assertColumnExists(table, 'where', column);
    const columnKey = createColumnKey(column);
    const textKey = createUniquenessKey(text);
    applyFilter(`${column} contains "${text}"`, (row) =>
      createUniquenessKey(row.cells.get(columnKey) ?? '').includes(textKey),
    );
  }
  if (isOpenStreetMap && hasSportTags(table)) {
    applyFilter('the OpenStreetMap sport tag includes basketball', isBasketball);
  } else if (isOpenStreetMap) {
    notes.push('This OpenStreetMap export has no sport tag, so every row counts as basketball.');
  }

  if (rows.length > MAX_ROW_COUNT) {
    throw new CommandError(
      `${rows.length} rows is over the limit of ${MAX_ROW_COUNT} per import. Select one city's courts with --where.`,
    );
  }
  return { rows, notes };
}

/** Separates the rows that have a plausible position from the rest. */
export function locateRows(
  rows: Row[],
  columns: Columns,
  overrides: ColumnOverrides,
): { locatedRows: LocatedRow[]; skippedRows: SkippedRow[] } {
  const skippedRows: SkippedRow[] = [];
  function skipRow(row: Row, reason: string): void {
    skippedRows.push({ rowNumber: row.rowNumber, name: readCell(row, ...columns.name), reason });
  }

  const parsedRows: LocatedRow[] = [];
  for (const row of rows) {
    const result = readPosition(row, columns, Boolean(overrides.lat ?? overrides.lng));
    if ('error' in result) skipRow(row, result.error);
    else parsedRows.push({ ...row, ...result.position });
  }

  const median = calculateMedianPosition(parsedRows);
  if (!median) return { locatedRows: [], skippedRows };

  const locatedRows: LocatedRow[] = [];
  for (const row of parsedRows) {
    const distanceKm = Math.ceil(calculateDistanceKm(median, row));
    if (distanceKm <= MAX_DISTANCE_FROM_MEDIAN_KM) {
      locatedRows.push(row);
    } else {
      skipRow(
        row,
        `${row.lat}, ${row.lng} is ${distanceKm} km from the file's median point (limit ${MAX_DISTANCE_FROM_MEDIAN_KM} km)`,
      );
    }
  }
  return { locatedRows, skippedRows: sortBy(skippedRows, ['rowNumber']) };
}
