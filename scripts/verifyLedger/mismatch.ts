import { isEqual } from 'es-toolkit';

// Skill is a floating-point sum. Every other number is an integer.
const NUMERIC_TOLERANCE = 1e-6;

/** The `field` of a mismatch about a missing or surplus document. */
export const EXISTENCE_FIELD = 'exists';

export interface Mismatch {
  path: string;
  field: string;
  stored: unknown;
  expected: unknown;
}

function isMatch(stored: unknown, expected: unknown): boolean {
  return typeof stored === 'number' && typeof expected === 'number'
    ? Math.abs(stored - expected) <= NUMERIC_TOLERANCE
    : isEqual(stored, expected);
}

/** Compares the fields of `expected`. On either side, `undefined` means that no document exists. */
export function compareDocument<Data extends object>(
  { path }: { path: string },
  stored: Data | undefined,
  expected: NoInfer<Partial<Data>> | undefined,
): Mismatch[] {
  if (!stored || !expected) {
    return stored === expected
      ? []
      : [{ path, field: EXISTENCE_FIELD, stored: Boolean(stored), expected: Boolean(expected) }];
  }
  return (Object.keys(expected) as (keyof Data & string)[])
    .filter((field) => !isMatch(stored[field], expected[field]))
    .map((field) => ({ path, field, stored: stored[field], expected: expected[field] }));
}

export function formatMismatch({ path, field, stored, expected }: Mismatch): string {
  if (field === EXISTENCE_FIELD) {
    return `${path}: ${expected ? 'missing' : 'no game or ruling accounts for this document'}`;
  }
  return `${path}: ${field} is ${JSON.stringify(stored)}, expected ${JSON.stringify(expected)}`;
}
