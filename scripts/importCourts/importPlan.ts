import { parse as parsePath } from 'node:path';
import { deriveId, normalizeLine, type Court, type CourtSummary } from '@jabstep/shared';
import { partition } from 'es-toolkit';
import { CommandError } from '../lib/cli';
import { resolveColumns, type Columns } from './columns';
import { createNameGenerator, readKind, readName } from './courtDetails';
import { isOpenStreetMapTable, OSM_CREDIT, readElementReference } from './openStreetMap';
import type { ImportOptions } from './options';
import { ProximityIndex } from './proximityIndex';
import { filterRows, locateRows, type LocatedRow, type SkippedRow } from './rowSelection';
import { readTable } from './sourceFile';
import { readCell } from './table';

export type ImportedCourt = CourtSummary & Pick<Court, 'placeRef'>;

/** What a file would add to an empty database. */
export interface ImportPlan {
  rowCount: number;
  courts: ImportedCourt[];
  mergedCount: number;
  skippedRows: SkippedRow[];
  credit: string;
  /** Filter results and assumptions, for the operator. */
  notes: string[];
}

/** Drops each row that is near one already kept. Named rows take precedence, then file order. */
function mergeNearbyRows(rows: LocatedRow[], columns: Columns): LocatedRow[] {
  const [namedRows, unnamedRows] = partition(rows, (row) => readName(row, columns) !== undefined);
  const index = new ProximityIndex();
  const distinctRows = [];
  for (const row of [...namedRows, ...unnamedRows]) {
    if (index.hasNeighbor(row)) continue;
    index.addPosition(row);
    distinctRows.push(row);
  }
  return distinctRows;
}

export async function createImportPlan(options: ImportOptions): Promise<ImportPlan> {
  const { city, columnOverrides, conditions } = options;
  const table = await readTable(options);
  const columns = resolveColumns(table, columnOverrides);
  const isOpenStreetMap = isOpenStreetMapTable(table);
  const { rows, notes } = filterRows(table, conditions, isOpenStreetMap);
  if (columns.name.length === 0) notes.push('No name column was recognised. See --name.');

  const { locatedRows, skippedRows } = locateRows(rows, columns, columnOverrides);
  const [firstSkippedRow] = skippedRows;
  if (locatedRows.length === 0 && firstSkippedRow) {
    throw new CommandError(
      `No row has a usable position. Row ${firstSkippedRow.rowNumber}: ${firstSkippedRow.reason}. To read other columns, pass --lat and --lng.`,
    );
  }

  const sourceName = parsePath(options.filePath).name;
  const fileCredit = normalizeLine(table.credit ?? '') || sourceName.replaceAll('_', ' ');
  const credit = options.credit ?? (isOpenStreetMap ? OSM_CREDIT : fileCredit);
  const generateName = createNameGenerator(columns, city);
  const courts = mergeNearbyRows(locatedRows, columns).map((row) => {
    const osmReference = isOpenStreetMap && readElementReference(row);
    const sourceId = readCell(row, ...columns.id) || `row/${row.rowNumber}`;
    return {
      // Source ids repeat within real files, so the position identifies a court.
      id: deriveId('court', String(row.lat), String(row.lng)),
      placeRef: osmReference ? `osm:${osmReference}` : `${sourceName}:${sourceId}`,
      name: readName(row, columns) ?? generateName(row),
      kind: readKind(row, columns),
      lat: row.lat,
      lng: row.lng,
      city,
      credit,
    };
  });
  const mergedCount = locatedRows.length - courts.length;
  return { rowCount: table.rows.length, courts, mergedCount, skippedRows, credit, notes };
}
