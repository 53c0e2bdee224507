import { formatCount, TOURNAMENT_SIZE, type TournamentDetails } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { findStanding } from './selectors';
import { useConfirmWithdrawal } from './useConfirmWithdrawal';

export function DraftActions({ tournament }: { tournament: TournamentDetails }) {
  const navigation = useAppNavigation();
  const { id: playerId, profileVis, historyVis } = useOwnPlayer();
  const entry = useActionMutation('enterTournament');
  const start = useActionMutation('startTournament');
  const confirmWithdrawal = useConfirmWithdrawal(tournament);
  const { id: tournamentId, groupId, playerCount, role } = tournament;
  const ownStanding = findStanding(tournament, playerId);
  const isFull = playerCount >= TOURNAMENT_SIZE.max;
  const canStart = role === 'admin' && playerCount >= TOURNAMENT_SIZE.min;
  const isPrivate = profileVis !== 'everyone' || historyVis !== 'everyone';

  function confirmStart() {
    showMenu({
      title: `Start with ${formatCount(playerCount, 'player')}?`,
      message: 'Entry closes, and seeds are set by the ratings as they are now.',
      options: [{ label: 'Start tournament', onPress: () => start.mutate({ tournamentId }) }],
    });
  }

  if (!role) {
    return (
      <Button
        label="Join the group to enter"
        onPress={() => navigation.push('Group', { groupId })}
      />
    );
  }
  return (
    <>
      {isPrivate && !ownStanding && (
        <Notice message="If you enter, anyone who can see this group sees your seed and match results." />
      )}
      {role === 'admin' && !canStart && (
        <Notice message={`You can start once ${TOURNAMENT_SIZE.min} players have entered.`} />
      )}
      <Row>
        {ownStanding ? (
          <Button
            label="Withdraw"
            variant="outline"
            isFlexible
            onPress={() => confirmWithdrawal(ownStanding.player)}
          />
        ) : (
          <Button
            label={isFull ? 'Full' : 'Enter'}
            variant={canStart ? 'outline' : 'primary'}
            isFlexible
            isDisabled={isFull}
            isBusy={entry.isPending}
            onPress={() => entry.mutate({ tournamentId })}
          />
        )}
        {canStart && (
          <Button label="Start" isFlexible isBusy={start.isPending} onPress={confirmStart} />
        )}
      </Row>
    </>
  );
}
