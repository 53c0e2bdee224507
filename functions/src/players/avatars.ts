import { randomUUID } from 'node:crypto';
import { idField } from '@jabstep/shared';
import { onRequest } from 'firebase-functions/https';
import { getCollection, readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { avatarUrl } from '../platform/settings';
import type { Transaction } from '../platform/transaction';

const AVATAR_SIZE_PX = 256;
const MAX_INPUT_PIXELS = 50_000_000;
const CACHE_SECONDS = 7 * 24 * 60 * 60;

const avatars = getCollection<{ id: string; playerId: string; jpeg: Buffer }>('avatars');

export function queryAvatars(playerId: string) {
  return avatars.where('playerId', '==', playerId);
}

/** Re-encodes an upload as an upright square JPEG. sharp drops all metadata by default. */
export async function encodeAvatar(imageBase64: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // sharp would otherwise also parse SVG, TIFF and other formats that no phone sends.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
  });
  try {
    return await sharp(Buffer.from(imageBase64, 'base64'), { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal('avatar_invalid', { field: 'avatarBase64' });
  }
}

/** Replaces the stored avatar, or removes it if `jpeg` is `null`. Returns the new `avatarUrl`. */
export async function replaceAvatar(
  transaction: Transaction,
  playerId: string,
  jpeg: Buffer | null,
): Promise<string | null> {
  for (const { id } of await transaction.query(queryAvatars(playerId)))
    transaction.delete(avatars.doc(id));
  if (!jpeg) return null;
  const avatarId = randomUUID();
  transaction.set(avatars.doc(avatarId), { playerId, jpeg });
  return `${avatarUrl.value()}/${avatarId}`;
}

export const avatar = onRequest({ cors: true }, async (request, response) => {
  const avatarId = request.path.slice(1);
  const storedAvatar = idField.isValidSync(avatarId)
    ? await readDocument(avatars.doc(avatarId))
    : undefined;
  if (!storedAvatar) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Cache-Control': `public, max-age=${CACHE_SECONDS}, immutable`,
      'X-Content-Type-Options': 'nosniff',
    })
    .type('image/jpeg')
    .send(storedAvatar.jpeg);
});
