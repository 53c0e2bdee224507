import { addCourtSchema, type CourtKind } from '@jabstep/shared';
import { truncate } from 'es-toolkit/compat';
import type { Columns } from './columns';
import { readCell, type Row } from './table';

const MAX_NAME_LENGTH = 80;
// Leaves room for the suffix of a generated name.
const MAX_AREA_LENGTH = 60;
const INDOOR_KIND_PATTERN = /\b(indoors?|gym|gymnasium|sports[ _]hall)\b/i;
const TRUE_PATTERN = /^(yes|y|true|1)$/i;

const nameSchema = addCourtSchema.pick(['name']);

/** Returns the row's name, or `undefined` if it has none that `addCourt` would accept. */
export function readName(row: Row, columns: Columns): string | undefined {
  const name = truncate(readCell(row, ...columns.name), { length: MAX_NAME_LENGTH, omission: '…' });
  return name && nameSchema.isValidSync({ name }) ? name : undefined;
}

/** Returns a function that names a row after its street, district or city: "Pasig court 2". */
export function createNameGenerator(columns: Columns, city: string): (row: Row) => string {
  const countsByArea = new Map<string, number>();
  return (row) => {
    // District columns often hold numeric codes.
    const areaName = columns.area
      .map((columnKey) => readCell(row, columnKey))
      .find((text) => /\p{L}/u.test(text));
    const area = truncate(areaName ?? city, { length: MAX_AREA_LENGTH, omission: '…' });
    const count = (countsByArea.get(area) ?? 0) + 1;
    countsByArea.set(area, count);
    return count === 1 ? `${area} court` : `${area} court ${count}`;
  };
}

export function readKind(row: Row, columns: Columns): CourtKind {
  const isIndoor =
    TRUE_PATTERN.test(readCell(row, 'indoor')) ||
    columns.kind.some((columnKey) => INDOOR_KIND_PATTERN.test(readCell(row, columnKey)));
  return isIndoor ? 'gym' : 'park';
}
