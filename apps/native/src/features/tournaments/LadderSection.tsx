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
import type { SectionProps } from './sectionProps';
import { StandingList } from './StandingList';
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

export function LadderSection(props: SectionProps) {
  const { tournament } = props;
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
    <StandingList
      {...props}
      caption={FORMAT_DESCRIPTIONS.ladder}
      renderStanding={(standing, rank) => (
        <StandingRow
          standing={standing}
          ordinal={rank}
          subtitle={describeOpenChallenge(tournament, standing.id) ?? describeRecord(standing)}
          accessibilityDetails={`place ${rank}`}
          trailing={null}
          actions={
            standing.canChallenge && (
              <Button
                label="Challenge"
                accessibilityLabel={`Challenge ${standing.player.displayName}`}
                variant="outline"
                size="small"
                isDisabled={challenge.isPending}
                onPress={() => confirmChallenge(standing.player, rank)}
              />
            )
          }
        />
      )}
    />
  );
}
