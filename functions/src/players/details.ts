import { STARTING_RATING, type ActionInput } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { ratingHistories } from '../games/ledger';
import { syncMatchupPools } from '../matchmaking/skills';
import { Refusal } from '../platform/refusal';
import { assertNoSlurs } from '../platform/slurFilter';
import { runTransaction } from '../platform/transaction';
import { encodeAvatar, replaceAvatar } from './avatars';
import { registerCity } from './cities';
import { claimName, releaseName } from './names';
import { buildNewPlayer, lockActivePlayer, players, savePlayer } from './store';
import { releaseCity } from './unusedCities';

async function assertAcceptableText({
  displayName,
  homeCity,
}: ActionInput<'updatePlayer'>): Promise<void> {
  await assertNoSlurs('displayName', displayName);
  await assertNoSlurs('homeCity', homeCity);
}

export const createPlayer: Handler<'createPlayer'> = async (
  { avatarBase64, acceptsTerms, ...details },
  { account, now },
) => {
  const id = account.uid;
  await assertAcceptableText(details);
  const jpeg = avatarBase64 ? await encodeAvatar(avatarBase64) : null;
  await runTransaction(async (transaction) => {
    if (await transaction.get(players.doc(id))) throw new Refusal('player_exists');
    await claimName(transaction, id, details.displayName);
    const avatarUrl = jpeg && (await replaceAvatar(transaction, id, jpeg));
    const player = buildNewPlayer(
      { ...details, id, avatarUrl, termsAcceptedAt: acceptsTerms ? now : null },
      now,
    );
    transaction.set(players.doc(id), player);
    transaction.set(ratingHistories.doc(id), { points: [{ rating: STARTING_RATING, at: now }] });
    await syncMatchupPools(transaction, null, player);
  });
  await registerCity(details.homeCity);
  return { id };
};

export const updatePlayer: Handler<'updatePlayer'> = async (
  { avatarBase64, ...details },
  { viewer },
) => {
  await assertAcceptableText(details);
  const jpeg = avatarBase64 ? await encodeAvatar(avatarBase64) : null;
  await runTransaction(async (transaction) => {
    const player = await lockActivePlayer(transaction, viewer.id);
    releaseName(transaction, player.displayName);
    await claimName(transaction, player.id, details.displayName);
    if (details.homeCity !== player.homeCity) await releaseCity(transaction, player);
    const avatarUrl =
      avatarBase64 === undefined
        ? player.avatarUrl
        : await replaceAvatar(transaction, player.id, jpeg);
    await savePlayer(transaction, player.id, { ...details, avatarUrl });
  });
  await registerCity(details.homeCity);
};

export const updateSettings: Handler<'updateSettings'> = (settings, { viewer }) =>
  runTransaction((transaction) => savePlayer(transaction, viewer.id, settings));
