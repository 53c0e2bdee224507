import { getPerspective, type HeadToHead } from '@jabstep/shared';
import { useLiveQuery } from '../../lib/data/live';
import { usePlayerCards } from '../../lib/data/names';
import { useSession } from '../../lib/session';
import type { AvatarSubject } from '../../ui/Avatar';
import { createHeadToHeadsQuery, useLatestGames } from '../games/gamesApi';
import { useQueuedGames } from '../queue/GameQueueProvider';

export const RECENT_OPPONENT_COUNT = 4;

/** The opponents of queued, pending and confirmed games, newest first. */
export function useRecentOpponents(): AvatarSubject[] {
  const { uid } = useSession();
  const queuedNames = new Map(
    useQueuedGames()
      .map((item) => [item.input.opponentId, item.opponentName] as const)
      .reverse(),
  );
  const { data: games } = useLatestGames();
  const latestIds = new Set([
    ...queuedNames.keys(),
    ...(games ?? []).map((game) => getPerspective(game, uid).opponentId),
  ]);
  const needsEarlierOpponents = games !== undefined && latestIds.size < RECENT_OPPONENT_COUNT;
  const { data: headToHeads = [] } = useLiveQuery<HeadToHead>(
    createHeadToHeadsQuery(uid, RECENT_OPPONENT_COUNT),
    needsEarlierOpponents,
  );
  const opponentIds = [...new Set([...latestIds, ...headToHeads.map(({ id }) => id)])];
  const { cardsById } = usePlayerCards(opponentIds);

  return opponentIds.flatMap((id): AvatarSubject[] => {
    const card = cardsById.get(id);
    if (card) return card.isAvailable ? [card] : [];
    const displayName = queuedNames.get(id);
    return displayName ? [{ id, displayName }] : [];
  });
}
