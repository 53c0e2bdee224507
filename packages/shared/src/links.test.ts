import { expect, test } from 'vitest';
import { createAppLink, createWebLink, parseLink } from './links';
import { formatNotification } from './notifications';

const BASE_URL = 'https://links.jabstep.invalid';
const TARGET = { kind: 'player', id: 'abc123', name: 'Peña & <b>?+#' };

test.each([createWebLink(BASE_URL, TARGET), createAppLink(TARGET)])(
  '%s parses back to its target',
  (url) => {
    expect(parseLink(BASE_URL, url)).toEqual(TARGET);
  },
);

test.each([
  'WIFI:S:gym;;',
  `${BASE_URL}.evil.invalid/player/abc`,
  `${BASE_URL}/player/a/b`,
  `${BASE_URL}/player/..`,
  `${BASE_URL}/admin/abc`,
])('%s is not a link', (url) => {
  expect(parseLink(BASE_URL, url)).toBeNull();
});

test('a name that breaks the name rules is dropped from a link', () => {
  expect(parseLink(BASE_URL, `${BASE_URL}/player/abc?name=${'x'.repeat(21)}`)).toEqual({
    kind: 'player',
    id: 'abc',
  });
});

test('replacement patterns in a name stay literal in a notification', () => {
  expect(formatNotification('challenge_received', "$& $'")).toBe("$& $' challenged you.");
});
