import { expect, test } from 'vitest';
import { playerDetailsSchema } from './players/actions';
import { createSearchKey, createSearchPrefixes, createUniquenessKey } from './text';

const nameField = playerDetailsSchema.fields.displayName;

test.each([
  ['Dre O', '  dRE   o '],
  ['Dre', 'D\u200Bre'],
  ['Dre', 'Ｄｒｅ'],
  ['José', 'Jose\u0301'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδοσ'],
])('%s and %s are the same name', (first, second) => {
  expect(createUniquenessKey(first)).toBe(createUniquenessKey(second));
});

test('an accent makes a different name', () => {
  expect(createUniquenessKey('José')).not.toBe(createUniquenessKey('Jose'));
});

test.each(['lu', 'PEN', 'peña', 'luis p', ' Luis  Pena ', 'oneal', 'soren'])(
  'the query "%s" matches the start of a word',
  (query) => {
    expect(createSearchPrefixes("Luis Peña O'Neal-Søren")).toContain(createSearchKey(query));
  },
);

test('a query does not match the middle of a word', () => {
  expect(createSearchPrefixes('Luis Peña')).not.toContain(createSearchKey('uis'));
});

test.each(['姚明明', 'محمد', 'नमस्ते', '👨‍👩‍👧‍👦'.repeat(20), 'x'.repeat(20)])(
  '%s is a valid name',
  (name) => {
    expect(nameField.validateSync(name)).toBe(name);
  },
);

test.each([
  ['ab', /at least 3/],
  ['a\u200B\u00ADb', /at least 3/],
  ['x'.repeat(21), /up to 20/],
  ['\u3164\u3164\u3164', /Enter a name/],
  [' FORMER  player', /reserved/],
  ['...', /more than punctuation/],
])('the name %j is refused', (name, message) => {
  expect(() => nameField.validateSync(name)).toThrow(message);
});
