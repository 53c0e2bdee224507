import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useActionQuery } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { useShareLink } from '../../lib/useShareLink';
import { IconButton } from '../../ui/Button';
import { getUsableData, QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DraftActions } from './DraftActions';
import { PlayersSection } from './PlayersSection';
import { TournamentSections } from './TournamentSections';

export function TournamentScreen({ route }: ScreenProps<'Tournament'>) {
  const { tournamentId } = route.params;
  const { notifier } = useServices();
  const shareLink = useShareLink();
  const query = useActionQuery('getTournament', { tournamentId });
  const tournament = getUsableData(query);

  // Clients cannot listen to a tournament, but a change to the viewer's matches or games notifies.
  const { refetch } = query;
  useFocusEffect(useCallback(() => notifier.onMessage(() => void refetch()), [notifier, refetch]));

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
