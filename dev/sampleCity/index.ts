import { createAccount } from '../actors';
import { TEST_LOGINS } from '../logins';
import { seedCommunity } from './community';
import { seedGames } from './games';
import { seedModeration } from './moderation';
import { seedCourts, seedPlayers } from './roster';
import { seedTournaments } from './tournaments';

/** Fills an empty database by calling the real actions with a clock that starts weeks ago. */
export async function seedSampleCity(): Promise<void> {
  const moderator = await createAccount(TEST_LOGINS.moderator);
  const players = await seedPlayers();
  const courtIds = await seedCourts(players.regular);
  await seedGames(players, courtIds);
  const groupId = await seedCommunity(players, courtIds);
  await seedTournaments(players, groupId);
  await seedModeration(players, moderator);
}
