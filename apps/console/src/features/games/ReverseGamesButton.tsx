import {
  formatCount,
  formatSignedNumber,
  getPerspective,
  moderatorNoteSchema,
  type PlayerLabel,
  type ReviewedGame,
} from '@jabstep/shared';
import { callAction } from '../../lib/actions';
import { DecisionButton } from '../../ui/DecisionButton';

interface ReverseGamesButtonProps {
  player: PlayerLabel;
  games: ReviewedGame[];
  onSuccess: () => void;
}

export function ReverseGamesButton({ player, games, onSuccess }: ReverseGamesButtonProps) {
  const gameCount = formatCount(games.length, 'game');
  const ratingChange = games.reduce(
    (total, game) => total - (getPerspective(game, player.id).ratingDelta ?? 0),
    0,
  );
  return (
    <DecisionButton
      label={games.length > 0 ? `Reverse ${gameCount}` : 'Select games to reverse'}
      buttonProps={{ variant: 'dangerOutline', disabled: games.length === 0 }}
      title={`Reverse ${gameCount}`}
      description={`The rating of ${player.displayName} changes by ${formatSignedNumber(ratingChange)}, and each opponent's change is reversed too. The games stay in their histories, and everyone affected is told. This cannot be undone.`}
      schema={moderatorNoteSchema}
      submitLabel="Reverse ratings"
      successMessage={`Reversed ${gameCount}.`}
      isDestructive
      onSubmit={({ note }) =>
        callAction('reverseGames', { gameIds: games.map(({ id }) => id), note })
      }
      onSuccess={onSuccess}
    />
  );
}
