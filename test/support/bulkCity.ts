import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@jabstep/shared';
import { chunk, range } from 'es-toolkit';
import { createRandom } from '../../dev/random';
import { getRelativeDate, SAMPLE_CITY } from '../../dev/sampleCity/setting';
import { createActor, createFriendship, playConfirmedGame } from './actions';
import { saveCourt } from '../../functions/src/courts/store';
import { addMember } from '../../functions/src/groups/membership';
import { getMessages } from '../../functions/src/groups/store';
import { skills } from '../../functions/src/matchmaking/skills';
import { runTransaction } from '../../functions/src/platform/transaction';
import { saveLocation } from '../../functions/src/players/location';
import { buildNewPlayer, players, savePlayer } from '../../functions/src/players/store';

const CITY_SPAN_DEGREES = 0.25;
const WRITE_BATCH_SIZE = 250;

async function writeInBatches(items, writeItem) {
  for (const batch of chunk(items, WRITE_BATCH_SIZE)) {
    await runTransaction(async (transaction) => {
      for (const item of batch) await writeItem(transaction, item);
    });
  }
}

/**
 * Surrounds `subject` with a city of the given size and returns the added players. Bulk data goes
 * through the store modules, and the subject's games and friendships through the actions.
 */
export async function seedBulkCity(
  subject,
  groupId,
  { seed, playerCount, courtCount, gameCount, friendCount, memberCount, messageCount },
) {
  const random = createRandom(seed);
  const now = new Date();
  // The sum of two draws makes the city denser at its center.
  const drawOffset = () =>
    ((random.drawFraction() + random.drawFraction() - 1) * CITY_SPAN_DEGREES) / 2;
  const drawLocation = () => ({
    lat: SAMPLE_CITY.center.lat + drawOffset(),
    lng: SAMPLE_CITY.center.lng + drawOffset(),
  });
  const residents = range(playerCount).map((index) => createActor(`resident-${index}`, ''));
  const courtIds = range(courtCount).map((index) => `court-${index}`);

  await writeInBatches(residents, async (transaction, { id }) => {
    const rating = random.drawInteger(700, 1500);
    transaction.set(
      players.doc(id),
      buildNewPlayer(
        {
          id,
          displayName: id,
          avatarUrl: null,
          position: 'SF',
          playstyle: 'two_way',
          homeCity: SAMPLE_CITY.name,
          termsAcceptedAt: now,
        },
        now,
      ),
    );
    transaction.set(skills.doc(id), { value: rating + random.drawFraction(), poolKeys: [] });
    await savePlayer(transaction, id, {
      rating,
      ratedGameCount: 20,
      locationVis: random.drawItem(['everyone', 'everyone', 'friends']),
    });
    await saveLocation(transaction, id, drawLocation(), now);
  });
  await writeInBatches(courtIds, (transaction, id) =>
    saveCourt(transaction, {
      id,
      name: id,
      kind: 'park',
      placeRef: id,
      city: SAMPLE_CITY.name,
      credit: null,
      createdAt: now,
      ...drawLocation(),
    }),
  );
  await writeInBatches(residents.slice(0, memberCount), (transaction, { id }) =>
    addMember(transaction, groupId, id, 'member', now),
  );
  await writeInBatches(range(messageCount), (transaction, index) =>
    transaction.set(getMessages(groupId).doc(`message-${index}`), {
      groupId,
      clientId: `message-${index}`,
      authorId: residents[random.drawInteger(0, memberCount - 1)].id,
      text: `Message ${index}`,
      createdAt: addMilliseconds(getRelativeDate(-30), index * MINUTE_MS),
    }),
  );

  for (const friend of residents.slice(0, friendCount)) await createFriendship(friend, subject);
  for (const gameIndex of range(gameCount)) {
    const details = {
      reporterScore: 20,
      opponentScore: random.drawItem([15, 22]),
      courtId: random.drawItem(courtIds),
    };
    await playConfirmedGame(
      subject,
      random.drawItem(residents),
      details,
      addMilliseconds(getRelativeDate(-60), gameIndex * HOUR_MS),
    );
  }
  return residents;
}
