import type { PlayerCard, TournamentDetails } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useSession } from '../../lib/session';

/** Returns a function that asks for confirmation and then withdraws `player`. */
export function useConfirmWithdrawal(tournament: TournamentDetails): (player: PlayerCard) => void {
  const { uid } = useSession();
  const withdrawal = useActionMutation('withdrawFromTournament');
  return ({ id: playerId, displayName }) =>
    showMenu({
      title: playerId === uid ? 'Withdraw from the tournament?' : `Withdraw ${displayName}?`,
      message:
        tournament.status === 'draft'
          ? 'Entering again is possible until the tournament starts.'
          : 'Every remaining match goes to the opponent as a walkover. This cannot be undone.',
      options: [
        {
          label: 'Yes, withdraw',
          isDestructive: true,
          onPress: () => withdrawal.mutate({ tournamentId: tournament.id, playerId }),
        },
      ],
    });
}
