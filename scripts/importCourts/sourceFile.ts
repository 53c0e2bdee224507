import { readFile, stat } from 'node:fs/promises';
import { CommandError } from '../lib/cli';
import { parseCsv } from './csvParser';
import { parseJson } from './jsonParser';
import type { ImportOptions } from './options';
import type { Table } from './table';

export const MAX_FILE_BYTES = 50_000_000;
const BINARY_EXTENSION_PATTERN = /\.(xlsx?|ods|zip|gz|kmz|shp|gpkg|pbf|pdf)$/i;
const EXPORT_ADVICE = 'Export it as CSV, JSON or GeoJSON.';

async function readBytes(filePath: string): Promise<Buffer> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) {
      throw new Error(`${size} bytes is over the limit of ${MAX_FILE_BYTES / 1e6} MB`);
    }
    return await readFile(filePath);
  } catch (error) {
    throw new CommandError(`Cannot read ${filePath}: ${(error as Error).message}.`);
  }
}

function decodeText(bytes: Buffer, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CommandError(
      `${(error as Error).message}. Save the file as UTF-8, or name its encoding, such as --encoding windows-1252 or --encoding utf-16le.`,
    );
  }
}

export async function readTable({
  filePath,
  encoding,
  columnOverrides,
}: ImportOptions): Promise<Table> {
  if (BINARY_EXTENSION_PATTERN.test(filePath)) {
    throw new CommandError(`${filePath} is not a text format. ${EXPORT_ADVICE}`);
  }
  const text = decodeText(await readBytes(filePath), encoding);
  if (text.trim() === '') throw new CommandError('The file is empty.');
  if (/^\s*</.test(text)) throw new CommandError(`The file is XML or HTML. ${EXPORT_ADVICE}`);
  const isJson = /^\s*[[{]/.test(text) || /\.(geo)?json$/i.test(filePath);
  const table = isJson ? parseJson(text) : parseCsv(text, columnOverrides);
  if (table.rows.length === 0) throw new CommandError('The file has no data rows.');
  return table;
}
