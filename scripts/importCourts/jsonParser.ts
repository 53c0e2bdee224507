import { normalizeLine } from '@jabstep/shared';
import { isPlainObject, isPrimitive, isString } from 'es-toolkit';
import type { Geometry } from 'geojson';
import { CommandError } from '../lib/cli';
import { createColumnKey, type Row, type Table } from './table';

// GeoJSON and ArcGIS, Overpass, and Opendatasoft's two API versions.
const RECORD_ARRAY_KEYS = ['features', 'elements', 'results', 'records'];
const CREDIT_KEYS = ['attribution', 'credit', 'copyright'];
const MAX_NESTING_DEPTH = 4;

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return isPlainObject(value);
}

function isGeometry(value: unknown): value is Geometry {
  return (
    isJsonObject(value) && 'type' in value && ('coordinates' in value || 'geometries' in value)
  );
}

function parseDocument(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`Invalid JSON: ${normalizeLine((error as SyntaxError).message)}.`);
  }
}

function findRecords(document: unknown): unknown[] {
  if (Array.isArray(document)) return document;
  const root = isJsonObject(document) ? document : {};
  if (root.type === 'Feature') return [root];
  const arrayKeys = Object.keys(root).filter((key) => Array.isArray(root[key]));
  const recordsKey =
    arrayKeys.length === 1
      ? arrayKeys[0]
      : RECORD_ARRAY_KEYS.find((key) => arrayKeys.includes(key));
  if (!recordsKey) {
    throw new CommandError('Expected a JSON array of objects or a GeoJSON FeatureCollection.');
  }
  return root[recordsKey] as unknown[];
}

/** Lists every leaf value, outermost first. A nested one appears as both `tags.name` and `name`. */
function listFields(object: JsonObject, parentPath: string[] = []): [string, unknown][] {
  const fields: [string, unknown][] = [];
  const nestedFields: [string, unknown][][] = [];
  for (const [key, value] of Object.entries(object)) {
    const path = [...parentPath, key];
    if (isJsonObject(value) && !isGeometry(value) && path.length < MAX_NESTING_DEPTH) {
      nestedFields.push(listFields(value, path));
    } else {
      fields.push([key, value]);
      if (parentPath.length > 0) fields.push([path.join('.'), value]);
    }
  }
  return fields.concat(nestedFields.flat());
}

function unwrapFeature(record: JsonObject): JsonObject {
  if (record.type !== 'Feature') return record;
  return { id: record.id, ...(record.properties as JsonObject | null), geometry: record.geometry };
}

/** Joins the elements of an array with semicolons, as OpenStreetMap writes multiple values. */
function formatValue(value: unknown): string {
  return [value].flat().filter(isPrimitive).join(';');
}

export function parseJson(text: string): Table {
  const document = parseDocument(text);
  const records = findRecords(document);
  if (records.length > 0 && !records.some(isJsonObject)) {
    throw new CommandError('The JSON array holds no objects. Expected one object per court.');
  }

  const columnNames = new Set<string>();
  const rows = records.map((record, index) => {
    const row: Row = { rowNumber: index + 1, cells: new Map() };
    if (!isJsonObject(record)) return { ...row, parseError: 'not a JSON object' };
    for (const [columnName, value] of listFields(unwrapFeature(record))) {
      const columnKey = createColumnKey(columnName);
      columnNames.add(columnName);
      if (isGeometry(value)) row.geometry ??= value;
      else if (!row.cells.get(columnKey)) row.cells.set(columnKey, formatValue(value));
    }
    return row;
  });
  const credit = CREDIT_KEYS.map((key) => (document as JsonObject)[key]).find(isString);
  return { columnNames: [...columnNames], rows, credit };
}
