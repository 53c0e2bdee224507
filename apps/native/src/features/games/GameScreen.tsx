import type { Game } from '@jabstep/shared';
import { useQueryClient } from '@tanstack/react-query';
import { isPermissionDenied, useLiveDocument } from '../../lib/data/live';
import type { ScreenProps } from '../../lib/routes';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ConfirmGameView } from './ConfirmGameView';
import { FinalGameView } from './FinalGameView';
import { findCachedGame } from './findCachedGame';
import { useGameView, type StoredGame } from './gamesApi';
import { UnsettledGameView } from './UnsettledGameView';

function LoadedGame({ game }: { game: StoredGame }) {
  const view = useGameView(game);
  if (view.status === 'confirmed') return <FinalGameView view={view} />;
  if (view.status === 'pending' && !view.isReporter) return <ConfirmGameView view={view} />;
  return <UnsettledGameView view={view} />;
}

export function GameScreen({ route }: ScreenProps<'Game'>) {
  const { gameId } = route.params;
  const queryClient = useQueryClient();
  const query = useLiveDocument<Game>(`games/${gameId}`);
  // The list that led here may be newer than this screen's own stored copy.
  const game = query.isLive ? query.data : (findCachedGame(queryClient, gameId) ?? query.data);
  if (game) return <LoadedGame game={game} />;

  const isForeign = isPermissionDenied(query.error);
  return (
    <Screen title="Game">
      {isForeign && (
        <EmptyState
          icon="account-off-outline"
          title="Not your game"
          message="This game is between two other players."
        />
      )}
      {!isForeign && game === null && (
        <EmptyState
          icon="timer-sand"
          title="Not here yet"
          message="This game has not arrived yet. It opens here as soon as your opponent's phone has signal."
        />
      )}
      {!isForeign && game === undefined && <QueryFallback query={query} />}
    </Screen>
  );
}
