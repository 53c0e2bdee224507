import { expect, test } from 'vitest';
import { mergeLiveWindow } from './mergeLiveWindow';

function createMessages(ids) {
  return [...ids].map((id) => ({ id }));
}

test('keeps messages that slide out of the live window', () => {
  expect(mergeLiveWindow(createMessages('dcba'), createMessages('fed'))).toEqual(
    createMessages('fedcba'),
  );
});

test('restarts from the live window if messages were missed', () => {
  expect(mergeLiveWindow(createMessages('cba'), createMessages('gfe'))).toEqual(
    createMessages('gfe'),
  );
});
