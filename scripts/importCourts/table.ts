import { createSearchKey, normalizeLine } from '@jabstep/shared';
import { memoize } from 'es-toolkit';
import type { Geometry } from 'geojson';

const NULL_MARKER_PATTERN = /^(null|none|nan|#?n\/?a|\\N|-+)$/i;

/** One CSV record, JSON array element or GeoJSON feature. */
export interface Row {
  /** One-based. In CSV it counts the header and empty rows, as a spreadsheet does. */
  rowNumber: number;
  /** Raw text by column key. */
  cells: Map<string, string>;
  geometry?: Geometry;
  /** Why the cells cannot be trusted, if the row is malformed. */
  parseError?: string;
}

/** The content of a source file, independent of its format. */
export interface Table {
  /** As spelled in the file. */
  columnNames: string[];
  rows: Row[];
  /** The attribution that the file itself declares. */
  credit?: string;
}

/** Column names that differ only in case, accents, spaces or punctuation have the same key. */
export const createColumnKey = memoize((columnName: string) =>
  createSearchKey(columnName).replaceAll(' ', ''),
);

/** Returns the first non-empty value among `columnKeys`, or `''`. */
export function readCell(row: Row, ...columnKeys: string[]): string {
  for (const columnKey of columnKeys) {
    const rawText = row.cells.get(columnKey);
    const text = rawText && normalizeLine(rawText);
    if (text && !NULL_MARKER_PATTERN.test(text)) return text;
  }
  return '';
}
