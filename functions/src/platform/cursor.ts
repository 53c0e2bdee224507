import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { Schema } from 'yup';
import { Refusal } from './refusal';
import { cursorSecret } from './settings';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(): Buffer {
  return createHash('sha256').update(cursorSecret.value()).digest();
}

/**
 * Cursors are encrypted because a page can end on a document that the viewer may not see, and the
 * cursor then holds that player's id and their rating or grid cell.
 */
export function encodeCursor(state: object): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(), iv);
  return Buffer.concat([
    iv,
    cipher.update(JSON.stringify(state)),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64url');
}

export function decodeCursor<State>(cursor: string, schema: Schema<State>): State {
  try {
    const bytes = Buffer.from(cursor, 'base64url');
    const decipher = createDecipheriv(ALGORITHM, deriveKey(), bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plaintext = Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
    return schema.validateSync(JSON.parse(plaintext.toString()), { strict: true });
  } catch {
    throw new Refusal('invalid_input', {
      field: 'cursor',
      message: 'Refresh the list and try again.',
    });
  }
}
