import type { TournamentDetails, TournamentFormat } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { LinkButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';

const ENDING_OUTCOMES: Record<TournamentFormat, string> = {
  bracket: 'The bracket finishes without a champion.',
  round_robin: 'The standings become final as they are.',
  ladder: 'The player at the top is champion.',
};

export function AdminLinks({ tournament }: { tournament: TournamentDetails }) {
  const navigation = useAppNavigation();
  const { id: tournamentId, groupId, name, status } = tournament;
  const deletion = useActionMutation('deleteTournament', navigation.goBack);
  const ending = useActionMutation('endTournament');

  function confirmDeletion() {
    const onPress = () => deletion.mutate({ tournamentId });
    showMenu({
      title: `Delete ${name}?`,
      message: 'Its entries are deleted with it.',
      options: [{ label: 'Yes, delete', isDestructive: true, onPress }],
    });
  }

  function confirmEnding() {
    const onPress = () => ending.mutate({ tournamentId });
    showMenu({
      title: `End ${name}?`,
      message: `${ENDING_OUTCOMES[tournament.format]} Undecided matches are not played.`,
      options: [{ label: 'Yes, end it', isDestructive: true, onPress }],
    });
  }

  if (status === 'finished') return null;
  if (status === 'active') {
    return (
      <Row>
        <LinkButton label="End tournament" onPress={confirmEnding} />
      </Row>
    );
  }
  return (
    <Row justify="space-between" isWrapping>
      <LinkButton
        label="Edit details"
        onPress={() => navigation.push('TournamentForm', { groupId, tournamentId })}
      />
      <LinkButton label="Delete tournament" onPress={confirmDeletion} />
    </Row>
  );
}
