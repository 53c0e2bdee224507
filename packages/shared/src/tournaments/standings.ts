import { isMatchPlayer, type Tournament, type TournamentEntry } from './model';

type SortKey = (entry: TournamentEntry) => number;

function countWinsAmongTied({ entries, matches }: Tournament, entry: TournamentEntry): number {
  const tiedEntries = entries.filter((other) => other !== entry && other.points === entry.points);
  return matches.filter(
    (match) =>
      match.winnerId === entry.playerId &&
      tiedEntries.some(({ playerId }) => isMatchPlayer(match, playerId)),
  ).length;
}

/** The champion reaches the round after the final. */
function getRoundReached({ matches }: Tournament, { playerId }: TournamentEntry): number {
  const rounds = matches
    .filter((match) => isMatchPlayer(match, playerId))
    .map(({ round, winnerId }) => (winnerId === playerId ? round + 1 : round));
  return Math.max(0, ...rounds);
}

/** In order of precedence. A higher key ranks first. */
function getSortKeys(tournament: Tournament): SortKey[] {
  const getPresence: SortKey = (entry) => (entry.isWithdrawn ? 0 : 1);
  switch (tournament.format) {
    case 'bracket':
      return [(entry) => getRoundReached(tournament, entry)];
    case 'ladder':
      return [getPresence];
    case 'round_robin':
      return [
        getPresence,
        (entry) => entry.points,
        (entry) => countWinsAmongTied(tournament, entry),
        (entry) => entry.pointDifference,
      ];
  }
}

/** Returns the entries from first to last. Remaining ties keep the order of `entries`. */
export function rankTournamentEntries(tournament: Tournament): TournamentEntry[] {
  const sortKeys = getSortKeys(tournament);
  return [...tournament.entries].sort((first, second) => {
    for (const getKey of sortKeys) {
      const difference = getKey(second) - getKey(first);
      if (difference !== 0) return difference;
    }
    return 0;
  });
}

export function getChampionId(tournament: Tournament): string | null {
  if (tournament.status !== 'finished') return null;
  if (tournament.format === 'bracket') return tournament.matches.at(-1)?.winnerId ?? null;
  const [leader] = rankTournamentEntries(tournament);
  if (!leader || leader.isWithdrawn) return null;
  return tournament.format === 'ladder' || leader.points > 0 ? leader.playerId : null;
}
