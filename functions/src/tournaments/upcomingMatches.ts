import {
  getMatchOpponentId,
  getRoundName,
  isMatchPlayer,
  type Tournament,
  type UpcomingMatch,
} from '@jabstep/shared';
import { isEqual, pick, sortBy } from 'es-toolkit';
import { getCollection, readQuery } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';
import { loadPlayerCards } from '../privacy/lookup';
import type { Viewer } from '../privacy/viewer';

interface OpenMatch extends Omit<UpcomingMatch, 'opponent' | 'scheduledAt'> {
  opponentId: string;
  scheduledAt: Date;
  lapsesAt: Date | null;
}

/**
 * One player's open matches in one tournament, keyed by `{tournamentId}:{playerId}`. It is derived
 * from the tournament, so writing it needs no read, and it exists only while it has a match.
 */
interface PlayerSchedule {
  id: string;
  playerId: string;
  opponentIds: string[];
  nextMatchAt: Date;
  matches: OpenMatch[];
}

const playerSchedules = getCollection<PlayerSchedule>('tournamentSchedules');

function getOpenMatches(tournament: Tournament, playerId: string): OpenMatch[] {
  const openMatches = tournament.matches.flatMap((match) => {
    const opponentId = getMatchOpponentId(match, playerId);
    if (match.status !== 'open' || !isMatchPlayer(match, playerId) || !opponentId) return [];
    return {
      ...pick(match, ['id', 'scheduledAt', 'lapsesAt']),
      tournamentId: tournament.id,
      tournamentName: tournament.name,
      roundName: getRoundName(tournament.format, tournament.entries.length, match.round),
      opponentId,
    };
  });
  return sortBy(openMatches, ['scheduledAt']);
}

export function syncPlayerSchedules(
  transaction: Transaction,
  previous: Tournament,
  current: Tournament,
): void {
  for (const { playerId } of current.entries) {
    const matches = getOpenMatches(current, playerId);
    if (isEqual(matches, getOpenMatches(previous, playerId))) continue;
    const reference = playerSchedules.doc(`${current.id}:${playerId}`);
    const [nextMatch] = matches;
    if (nextMatch) {
      transaction.set(reference, {
        playerId,
        opponentIds: matches.map(({ opponentId }) => opponentId),
        nextMatchAt: nextMatch.scheduledAt,
        matches,
      });
    } else {
      transaction.delete(reference);
    }
  }
}

/** Lists open matches, earliest first. It reads at most `2 * limit + 1` documents. */
export async function listUpcomingMatches(
  viewer: Viewer,
  { limit, opponentId }: { limit: number; opponentId?: string },
  now: Date,
): Promise<UpcomingMatch[]> {
  if (viewer.groupIds.length === 0) return [];
  let query = playerSchedules.where('playerId', '==', viewer.id);
  if (opponentId) query = query.where('opponentIds', 'array-contains', opponentId);
  // The extra document replaces a schedule whose matches are all blocked or lapsed.
  const schedules = await readQuery(query.orderBy('nextMatchAt').limit(limit + 1));

  const playableMatches = schedules
    .flatMap((schedule) => schedule.matches)
    .filter((match) => !opponentId || match.opponentId === opponentId)
    .filter((match) => !viewer.blockedIds.has(match.opponentId))
    .filter((match) => !match.lapsesAt || match.lapsesAt > now);
  const matches = sortBy(playableMatches, ['scheduledAt']).slice(0, limit);
  const getCard = await loadPlayerCards(
    viewer,
    matches.map((match) => match.opponentId),
  );
  return matches.map((match) => ({
    ...pick(match, ['id', 'tournamentId', 'tournamentName', 'roundName']),
    opponent: getCard(match.opponentId),
    scheduledAt: match.scheduledAt.toISOString(),
  }));
}
