import {
  getMatchOpponentId,
  isMatchPlayer,
  type MatchDetails,
  type TournamentDetails,
} from '@jabstep/shared';
import { useAppNavigation } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { Button, type ButtonProps } from '../../ui/Button';
import { findStanding } from './selectors';

interface MatchGameButtonProps extends Pick<ButtonProps, 'size'> {
  tournament: TournamentDetails;
  match: MatchDetails;
  onNavigate?: () => void;
}

/** Opens the game of the viewer's match, or Log Game if it has none. Otherwise renders nothing. */
export function MatchGameButton({ tournament, match, size, onNavigate }: MatchGameButtonProps) {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const { gameId } = match;
  if (gameId) {
    return (
      <Button
        label="View game"
        variant="outline"
        size={size}
        onPress={() => {
          onNavigate?.();
          navigation.push('Game', { gameId });
        }}
      />
    );
  }

  const opponent = findStanding(tournament, getMatchOpponentId(match, uid))?.player;
  if (match.status !== 'open' || !isMatchPlayer(match, uid) || !opponent?.isAvailable) return null;
  return (
    <Button
      label="Log game"
      size={size}
      onPress={() => {
        onNavigate?.();
        navigation.push('LogGame', { opponent, tournamentMatchId: match.id });
      }}
    />
  );
}
