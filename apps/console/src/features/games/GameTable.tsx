import {
  formatSignedNumber,
  GAME_STATUS_LABELS,
  getPerspective,
  MAX_GAMES_PER_REVERSAL,
  type ReviewedGame,
} from '@jabstep/shared';
import { formatDateTime } from '../../lib/format';
import { PlayerLink } from '../../ui/PlayerLink';
import { Table } from '../../ui/Table';

export function isReversible(game: ReviewedGame): boolean {
  return game.settledAt !== null && game.countsForRating && !game.isReversed;
}

function describeStatus(game: ReviewedGame): string {
  if (game.isReversed) return 'Reversed';
  return game.countsForRating ? GAME_STATUS_LABELS[game.status] : 'Unrated';
}

function RatingDelta({ delta, isReversed }: { delta: number; isReversed: boolean }) {
  if (isReversed) return <s className="text-dim">{formatSignedNumber(delta)}</s>;
  return <span className={delta < 0 ? 'text-down' : 'text-up'}>{formatSignedNumber(delta)}</span>;
}

interface GameTableProps {
  games: ReviewedGame[];
  /** Results are shown from this player's side. */
  playerId: string;
  selectedIds: string[];
  onSelectionChange: (gameIds: string[]) => void;
}

export function GameTable({ games, playerId, selectedIds, onSelectionChange }: GameTableProps) {
  const selectableIds = games
    .filter(isReversible)
    .slice(0, MAX_GAMES_PER_REVERSAL)
    .map(({ id }) => id);
  const isSelectionFull = selectedIds.length >= selectableIds.length;
  const selectAllCheckbox = (
    <input
      type="checkbox"
      aria-label={`Select all, up to ${MAX_GAMES_PER_REVERSAL}`}
      className="block size-5"
      disabled={selectableIds.length === 0}
      checked={selectedIds.length > 0 && isSelectionFull}
      onChange={({ target }) => onSelectionChange(target.checked ? selectableIds : [])}
    />
  );

  function setSelected(gameId: string, isSelected: boolean) {
    onSelectionChange(
      isSelected ? [...selectedIds, gameId] : selectedIds.filter((id) => id !== gameId),
    );
  }

  return (
    <Table headers={[selectAllCheckbox, 'Logged', 'Opponent', 'Result', 'Status', 'Rating']}>
      {games.map((game) => {
        const { isReporter, isWinner, ownScore, opponentScore, ratingDelta } = getPerspective(
          game,
          playerId,
        );
        const opponent = isReporter ? game.opponent : game.reporter;
        const isSelected = selectedIds.includes(game.id);
        return (
          <tr key={game.id} className={isSelected ? 'bg-raised' : undefined}>
            <td className="w-9">
              {isReversible(game) && (
                <input
                  type="checkbox"
                  aria-label={`Select ${ownScore}–${opponentScore} against ${opponent.displayName}`}
                  className="block size-5"
                  checked={isSelected}
                  disabled={isSelectionFull && !isSelected}
                  onChange={({ target }) => setSelected(game.id, target.checked)}
                />
              )}
            </td>
            <td className="text-sm whitespace-nowrap text-dim">{formatDateTime(game.createdAt)}</td>
            <td>
              <PlayerLink player={opponent} />
            </td>
            <td className="font-bold whitespace-nowrap">
              <span className={isWinner ? 'text-win' : 'text-dim'}>
                {isWinner ? 'Won' : 'Lost'}
              </span>{' '}
              {ownScore}–{opponentScore}
            </td>
            <td className={game.status === 'disputed' ? 'text-ball' : undefined}>
              {describeStatus(game)}
            </td>
            <td className="font-bold">
              {ratingDelta !== null && (
                <RatingDelta delta={ratingDelta} isReversed={game.isReversed} />
              )}
            </td>
          </tr>
        );
      })}
    </Table>
  );
}
