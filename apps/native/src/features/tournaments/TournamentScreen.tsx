import { useActionQuery } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { useShareLink } from '../../lib/useShareLink';
import { IconButton } from '../../ui/Button';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DraftActions } from './DraftActions';
import { PlayersSection } from './PlayersSection';
import { TournamentSections } from './TournamentSections';

export function TournamentScreen({ route }: ScreenProps<'Tournament'>) {
  const { tournamentId } = route.params;

  const shareLink = useShareLink();
  const query = useActionQuery('getTournament', { tournamentId });
  const tournament = query.data;

  if (!tournament) {
    return (
      <Screen title="Tournament">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { name, groupName } = tournament;
  const isDraft = tournament.status === 'draft';
  return (
    <Screen
      title={name}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="share-variant-outline"
          label="Share tournament"
          onPress={() =>
            shareLink(`${name}, by ${groupName}.`, { kind: 'tournament', id: tournamentId })
          }
        />
      }
      footer={isDraft && <DraftActions tournament={tournament} />}
    >
      {isDraft ? (
        <PlayersSection query={query} tournament={tournament} />
      ) : (
        <TournamentSections query={query} tournament={tournament} />
      )}
    </Screen>
  );
}
