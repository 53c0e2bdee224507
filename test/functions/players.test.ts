import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createAccount, createPlayer, getIds, getRefusalReason } from '../support/actions';
import { readDocument, readPlayer } from '../support/database';

const DETAILS = { position: 'C', playstyle: 'post_scorer', homeCity: 'Testville' };

describe('names', () => {
  test('of three accounts that race for a name, one gets it', async () => {
    const accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
    const spellings = ['Air Race', 'AIR  race', 'air\u200B race'];
    const reasons = await Promise.all(
      accounts.map((account, index) =>
        getRefusalReason(
          account.call('createPlayer', { ...DETAILS, displayName: spellings[index] }),
        ),
      ),
    );
    expect(reasons.sort()).toEqual(['name_taken', 'name_taken', null]);
  });

  test('renaming frees the previous name', async () => {
    const player = await createPlayer({ displayName: 'Previous' });
    await player.call('updatePlayer', { ...DETAILS, displayName: 'Current' });
    expect(await getRefusalReason(createPlayer({ displayName: 'Previous' }))).toBeNull();
  });

  test('changing only the letter case keeps the claim', async () => {
    const player = await createPlayer({ displayName: 'lowercase' });
    await player.call('updatePlayer', { ...DETAILS, displayName: 'LOWERCASE' });
    expect(await getRefusalReason(createPlayer({ displayName: 'Lowercase' }))).toBe('name_taken');
  });

  test('a second createPlayer cannot reset a player', async () => {
    const player = await createPlayer();
    expect(
      await getRefusalReason(player.call('createPlayer', { ...DETAILS, displayName: 'Reset' })),
    ).toBe('player_exists');
  });

  test('fields outside the schema are ignored', async () => {
    const player = await createPlayer();
    await player.call('updateSettings', { faceUnlock: true, rating: 3000 });
    expect(await readPlayer(player)).toMatchObject({ faceUnlock: true, rating: 1000 });
  });

  test('a disguised slur is refused', async () => {
    expect(await getRefusalReason(createPlayer({ displayName: 'R3tard' }))).toBe('offensive_text');
  });
});

describe('search', () => {
  test('ignores case and accents and matches any word', async () => {
    const target = await createPlayer({ displayName: 'Nikola Jokić' });
    const { players } = await (await createPlayer()).call('searchPlayers', { query: ' JOKIC' });
    expect(getIds(players)).toEqual([target.id]);
  });

  test('needs two characters', async () => {
    await expect((await createPlayer()).call('searchPlayers', { query: 'n ' })).rejects.toThrow(
      /at least 2/,
    );
  });

  test('suggests the first spelling of a city in use', async () => {
    await createPlayer({ homeCity: 'São Paulo' });
    const player = await createPlayer({ homeCity: ' sao  PAULO' });
    expect((await player.call('suggestCities', { query: 'pau' })).cities).toMatchObject([
      { name: 'São Paulo' },
    ]);
  });
});

describe('avatars', () => {
  /** A JPEG with GPS tags whose left half is white, and whose orientation tag turns that half up. */
  async function createPhonePhoto() {
    const image = await sharp({
      create: { width: 300, height: 600, channels: 3, background: 'white' },
    })
      .extend({ right: 300, background: 'black' })
      .png()
      .toBuffer();
    const photo = await sharp(image)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 41/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    return photo.toString('base64');
  }

  async function readAvatarPath(player) {
    return `avatars/${(await readPlayer(player)).avatarUrl.split('/').at(-1)}`;
  }

  async function uploadPhonePhoto() {
    const player = await createPlayer({ avatarBase64: await createPhonePhoto() });
    return sharp((await readDocument(await readAvatarPath(player))).jpeg);
  }

  test('a phone photo is stored as a small square without metadata', async () => {
    const { width, height, exif } = await (await uploadPhonePhoto()).metadata();
    expect([width, height, exif]).toEqual([256, 256, undefined]);
  });

  test('a phone photo comes out upright', async () => {
    const [topRightRed] = await (
      await uploadPhonePhoto()
    )
      .extract({ left: 250, top: 5, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightRed).toBeGreaterThan(240);
  });

  test('removing the avatar deletes the image', async () => {
    const player = await createPlayer({ avatarBase64: await createPhonePhoto() });
    const avatarPath = await readAvatarPath(player);
    await player.call('updatePlayer', { ...DETAILS, displayName: player.name, avatarBase64: null });
    expect(await readDocument(avatarPath)).toBeUndefined();
  });

  test.each(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'refuses %s',
    async (content) => {
      expect(await getRefusalReason(createPlayer({ avatarBase64: btoa(content) }))).toBe(
        'avatar_invalid',
      );
    },
  );

  test('refuses a file over 2 MB', async () => {
    await expect(
      createPlayer({ avatarBase64: Buffer.alloc(2_100_000).toString('base64') }),
    ).rejects.toThrow(/too large/);
  });
});

describe('location', () => {
  const LOCATION = { lat: 40.684512, lng: -73.974578 };

  test('is stored snapped to the grid', async () => {
    const player = await createPlayer();
    await player.call('setLocation', LOCATION);
    expect(await readPlayer(player)).toMatchObject({
      lastLat: 40.6845,
      lastLng: expect.not.closeTo(LOCATION.lng, 4),
    });
  });

  test('is erased by Only me', async () => {
    const player = await createPlayer();
    await player.call('setLocation', LOCATION);
    await player.call('setPrivacy', { locationVis: 'only_me' });
    expect(await readPlayer(player)).toMatchObject({
      lastLat: null,
      lastLng: null,
      gridCellId: null,
      locationUpdatedAt: null,
    });
  });

  test('is not stored under Only me', async () => {
    const player = await createPlayer();
    await player.call('setPrivacy', { locationVis: 'only_me' });
    expect(await getRefusalReason(player.call('setLocation', LOCATION))).toBe('location_hidden');
  });
});
