import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { CommandError } from '../lib/cli';
import { countRecognizedColumns } from './columns';
import type { ColumnOverrides } from './options';
import { createColumnKey, type Row, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

interface Header {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/**
 * Chooses the delimiter and row that yield the most recognized column names. Papa Parse's own guess
 * compares field counts, which title rows and decimal commas distort.
 */
function findHeader(text: string, overrides: ColumnOverrides): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({ delimiter, rowIndex, columnNames: cells.map((cell) => cell.trim()) }),
    ),
  );
  const [header] = orderBy(
    candidates.filter(({ columnNames }) => hasContent(columnNames)),
    [
      ({ columnNames }) => countRecognizedColumns(columnNames, overrides),
      ({ columnNames }) => columnNames.filter(Boolean).length,
    ],
    ['desc', 'desc'],
  );
  if (!header) throw new CommandError(`No header in the first ${HEADER_SEARCH_ROW_COUNT} rows.`);
  return header;
}

function convertRecord(record: string[], rowNumber: number, columnKeys: string[]): Row {
  const cells = new Map<string, string>();
  columnKeys.forEach((columnKey, index) => {
    if (!cells.get(columnKey)) cells.set(columnKey, record[index] ?? '');
  });
  const parseError = hasContent(record.slice(columnKeys.length))
    ? `${record.length} fields for ${columnKeys.length} columns; quote values that contain the separator`
    : undefined;
  return { rowNumber, cells, parseError };
}

export function parseCsv(rawText: string, overrides: ColumnOverrides): Table {
  // Papa Parse accepts only one kind of line ending per file.
  const text = rawText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex, columnNames } = findHeader(text, overrides);
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error)
    throw new CommandError(`Invalid CSV in row ${(error.row ?? 0) + 1}: ${error.message}.`);

  const columnKeys = columnNames.map(createColumnKey);
  const rows = records.flatMap((record, index) =>
    index > rowIndex && hasContent(record) ? [convertRecord(record, index + 1, columnKeys)] : [],
  );
  return { columnNames: columnNames.filter(Boolean), rows };
}
