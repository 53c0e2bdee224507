import type {
  BadgeProgress,
  Game,
  HeadToHead,
  Player,
  RatingHistory,
  Report,
} from '@jabstep/shared';
import { chunk, sortBy } from 'es-toolkit';
import { ledger, ratingHistories, type LedgerEntry } from '../../functions/src/games/ledger';
import { games, getBadges, getHeadToHeads } from '../../functions/src/games/store';
import { readSkill, skills, type Skill } from '../../functions/src/matchmaking/skills';
import { database, MAX_IN_VALUES, scanQuery } from '../../functions/src/platform/firestore';
import { Transaction } from '../../functions/src/platform/transaction';
import { players } from '../../functions/src/players/store';
import { reports } from '../../functions/src/social/store';

/** One player's totals and their sources, all read at the same instant. */
export interface PlayerSnapshot {
  player: Player;
  skill: Skill;
  ratingHistory: RatingHistory | undefined;
  badges: BadgeProgress[];
  headToHeads: HeadToHead[];
  /** Ordered by `sequence`. */
  entries: LedgerEntry[];
  playerGames: Game[];
  receivedReports: Report[];
}

async function readSnapshots(
  transaction: Transaction,
  playerIds: string[],
): Promise<PlayerSnapshot[]> {
  await transaction.prefetch(
    playerIds.flatMap((id) => [players.doc(id), skills.doc(id), ratingHistories.doc(id)]),
  );
  const [pageEntries, pageGames, pageReports] = await Promise.all([
    transaction.query(ledger.where('playerId', 'in', playerIds)),
    transaction.query(games.where('playerIds', 'array-contains-any', playerIds)),
    transaction.query(reports.where('targetPlayerId', 'in', playerIds)),
  ]);
  const orderedEntries = sortBy(pageEntries, ['sequence']);
  return Promise.all(
    playerIds.map(async (id) => ({
      player: await transaction.getExisting(players.doc(id)),
      skill: await readSkill(transaction, id),
      ratingHistory: await transaction.get(ratingHistories.doc(id)),
      badges: await transaction.query(getBadges(id)),
      headToHeads: await transaction.query(getHeadToHeads(id)),
      entries: orderedEntries.filter((entry) => entry.playerId === id),
      playerGames: pageGames.filter((game) => game.playerIds.includes(id)),
      receivedReports: pageReports.filter((report) => report.targetPlayerId === id),
    })),
  );
}

/** Reads each page in a read-only transaction, which is consistent and takes no locks. */
export async function* scanPlayerSnapshots(): AsyncGenerator<PlayerSnapshot> {
  for await (const documents of scanQuery(players)) {
    for (const page of chunk(documents, MAX_IN_VALUES)) {
      const playerIds = page.map(({ id }) => id);
      yield* await database.runTransaction(
        (transaction) => readSnapshots(new Transaction(transaction), playerIds),
        { readOnly: true },
      );
    }
  }
}
