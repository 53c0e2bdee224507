import { getBadgeLevel } from '@jabstep/shared';
import { keyBy, union } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';
import { ratingHistories } from '../../functions/src/games/ledger';
import { getBadges, getHeadToHeads } from '../../functions/src/games/store';
import { skills } from '../../functions/src/matchmaking/skills';
import type { Identified } from '../../functions/src/platform/firestore';
import { players } from '../../functions/src/players/store';
import { compareDocument, type Mismatch } from './mismatch';
import type { Replay } from './replay';
import type { PlayerSnapshot } from './snapshots';

function compareCollection<Data extends Identified>(
  collection: CollectionReference<Data>,
  storedDocuments: Data[],
  expectedById: Map<string, NoInfer<Partial<Data>>>,
): Mismatch[] {
  const storedById = keyBy(storedDocuments, ({ id }) => id);
  return union(Object.keys(storedById), [...expectedById.keys()]).flatMap((id) =>
    compareDocument(collection.doc(id), storedById[id], expectedById.get(id)),
  );
}

/** Compares the player's running totals with the replay. */
export function checkTotals(snapshot: PlayerSnapshot, replay: Replay): Mismatch[] {
  const { player, skill, ratingHistory, badges, headToHeads, entries } = snapshot;
  const { totals, badgeCounts } = replay;
  const expectedBadges = new Map(
    [...badgeCounts].map(([badgeKey, count]) => [badgeKey, { count, level: getBadgeLevel(count) }]),
  );
  return [
    compareDocument(players.doc(player.id), player, {
      ...totals,
      ledgerEntryCount: entries.length,
    }),
    compareDocument(skills.doc(player.id), skill, { value: replay.skill }),
    compareDocument(ratingHistories.doc(player.id), ratingHistory?.points.at(-1), {
      rating: totals.rating,
    }),
    compareCollection(getBadges(player.id), badges, expectedBadges),
    compareCollection(getHeadToHeads(player.id), headToHeads, replay.headToHeads),
  ].flat();
}
