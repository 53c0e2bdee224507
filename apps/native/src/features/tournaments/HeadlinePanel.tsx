import {
  getMatchOpponentId,
  isMatchDecided,
  isMatchPlayer,
  type MatchDetails,
  type TournamentDetails,
} from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../lib/format';
import { useSession } from '../../lib/session';
import { useNow } from '../../lib/useNow';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MatchGameButton } from './MatchGameButton';
import type { SectionProps } from './sectionProps';
import { compareMatchTimes, findStanding } from './selectors';
import {
  describeHoop,
  describeMatchStatus,
  describeRound,
  formatMatchTime,
} from './tournamentText';

type HeadlineProps = Omit<SectionProps, 'query'>;

function isPlayable({ status, isUnplayable }: MatchDetails): boolean {
  return status === 'open' && !isUnplayable;
}

function ChampionPanel({ tournament: { champion } }: { tournament: TournamentDetails }) {
  const { uid } = useSession();
  if (!champion) return <Notice message="This tournament finished without a champion." />;
  return (
    <Panel
      accent="win"
      isGlowing
      accessible
      role="group"
      aria-label={`Champion ${champion.displayName}`}
    >
      <Row gap="md">
        <Avatar player={champion} size={56} />
        <Column isFlexible>
          <Text variant="label" color="win">
            {champion.id === uid ? 'You are the champion' : 'Champion'}
          </Text>
          <Text variant="heading">{champion.displayName}</Text>
        </Column>
        <Icon name="trophy" color="win" size={36} />
      </Row>
    </Panel>
  );
}

function NextMatchPanel({ tournament, onSelectMatch }: HeadlineProps) {
  const { uid } = useSession();
  const now = useNow();
  const ownMatches = tournament.matches
    .filter((candidate) => isMatchPlayer(candidate, uid) && !isMatchDecided(candidate))
    .sort(compareMatchTimes);
  const match = ownMatches.find(isPlayable) ?? ownMatches[0];
  if (!match || findStanding(tournament, uid)?.isWithdrawn) return null;

  const opponent = findStanding(tournament, getMatchOpponentId(match, uid))?.player;
  const roundName = describeRound(tournament, match.round);
  const title = opponent
    ? `${roundName} vs ${opponent.displayName}`
    : `${roundName}, opponent to be decided`;
  const subtitle =
    describeMatchStatus(match) ??
    joinDetails(formatMatchTime(match, tournament.timeZone, now), describeHoop(match));
  return (
    <Panel accent="action">
      <Row gap="sm" isWrapping>
        <Touchable
          label={`Your next match, ${title}, ${subtitle}`}
          onPress={() => onSelectMatch(match.id)}
          style={styles.summary}
        >
          <Text variant="label" color="action">
            Your next match
          </Text>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        </Touchable>
        <MatchGameButton tournament={tournament} match={match} size="small" />
      </Row>
    </Panel>
  );
}

/** Shows the champion of a finished tournament, or else the viewer's next match. */
export function HeadlinePanel(props: HeadlineProps) {
  return props.tournament.status === 'finished' ? (
    <ChampionPanel tournament={props.tournament} />
  ) : (
    <NextMatchPanel {...props} />
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: 130, gap: 2 } });
