import type { PlayerLabel } from '@jabstep/shared';
import { Swords } from 'lucide-react';
import { useState } from 'react';
import { usePagedAction } from '../../lib/actions';
import { Panel } from '../../ui/Panel';
import { PagedView } from '../../ui/QueryView';
import { GameTable, isReversible } from './GameTable';
import { ReverseGamesButton } from './ReverseGamesButton';

interface GamesPanelProps {
  player: PlayerLabel;
  /** Offered as filters. The first is applied initially. */
  opponents?: PlayerLabel[];
}

export function GamesPanel({ player, opponents = [] }: GamesPanelProps) {
  const [opponentId, setOpponentId] = useState(opponents[0]?.id ?? null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = usePagedAction(
    'listGamesForReview',
    { playerId: player.id, opponentId },
    (page) => page.games,
  );
  const selectedGames = (query.data ?? []).filter(
    (game) => selectedIds.includes(game.id) && isReversible(game),
  );
  const filters = [
    ...opponents.map(({ id, displayName }) => ({ id, label: `With ${displayName}` })),
    { id: null, label: 'All games' },
  ];

  function applyFilter(id: string | null) {
    setOpponentId(id);
    setSelectedIds([]);
  }

  return (
    <Panel
      title={`Games of ${player.displayName}`}
      accessory={
        query.data?.some(isReversible) && (
          <ReverseGamesButton
            player={player}
            games={selectedGames}
            onSuccess={() => setSelectedIds([])}
          />
        )
      }
    >
      {opponents.length > 0 && (
        <div role="group" aria-label="Filter games" className="flex flex-wrap gap-1 px-1">
          {filters.map(({ id, label }) => (
            <button
              key={id}
              type="button"
              aria-pressed={id === opponentId}
              onClick={() => applyFilter(id)}
              className="label min-h-9 -skew-x-tag bg-raised px-4 transition hover:bg-line aria-pressed:bg-action aria-pressed:text-page"
            >
              {label}
            </button>
          ))}
        </div>
      )}
      <PagedView
        query={query}
        empty={{
          icon: Swords,
          title: 'No games',
          message: opponentId
            ? 'These two have never logged a game together.'
            : 'No game names this player.',
        }}
      >
        {(games) => (
          <GameTable
            games={games}
            playerId={player.id}
            selectedIds={selectedGames.map(({ id }) => id)}
            onSelectionChange={setSelectedIds}
          />
        )}
      </PagedView>
    </Panel>
  );
}
