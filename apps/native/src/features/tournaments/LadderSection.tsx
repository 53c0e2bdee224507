import {
  getMatchOpponentId,
  isMatchDecided,
  isMatchPlayer,
  type PlayerCard,
  type TournamentDetails,
} from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { HeadlinePanel } from './HeadlinePanel';
import type { SectionProps } from './sectionProps';
import { StandingRow } from './StandingRow';
import { findStanding } from './selectors';
import { describeRecord, FORMAT_DESCRIPTIONS } from './tournamentText';

function describeOpenChallenge(tournament: TournamentDetails, playerId: string): string | null {
  const match = tournament.matches.find(
    (candidate) => !isMatchDecided(candidate) && isMatchPlayer(candidate, playerId),
  );
  const opponent = match && findStanding(tournament, getMatchOpponentId(match, playerId))?.player;
  if (!opponent) return null;
  return `${match.playerAId === playerId ? 'Challenging' : 'Challenged by'} ${opponent.displayName}`;
}

export function LadderSection({ query, tournament, onSelectMatch }: SectionProps) {
  const challenge = useActionMutation('createLadderChallenge');

  function confirmChallenge({ id: playerId, displayName }: PlayerCard, rank: number) {
    showMenu({
      title: `Challenge ${displayName}?`,
      message: `Win and you take place ${rank}. You have seven days to play.`,
      options: [
        {
          label: 'Send challenge',
          onPress: () => challenge.mutate({ tournamentId: tournament.id, playerId }),
        },
      ],
    });
  }

  return (
    <List
      query={query}
      header={
        <>
          <HeadlinePanel tournament={tournament} onSelectMatch={onSelectMatch} />
          {tournament.status === 'active' && (
            <Text variant="caption" color="dim">
              {FORMAT_DESCRIPTIONS.ladder}
            </Text>
          )}
        </>
      }
      getItems={({ standings }) => standings}
      renderItem={(standing, index) => (
        <StandingRow
          standing={standing}
          ordinal={index + 1}
          subtitle={describeOpenChallenge(tournament, standing.id) ?? describeRecord(standing)}
          accessibilityDetails={`place ${index + 1}`}
          trailing={null}
          actions={
            standing.canChallenge && (
              <Button
                label="Challenge"
                accessibilityLabel={`Challenge ${standing.player.displayName}`}
                variant="outline"
                size="small"
                isDisabled={challenge.isPending}
                onPress={() => confirmChallenge(standing.player, index + 1)}
              />
            )
          }
        />
      )}
      empty={null}
    />
  );
}
