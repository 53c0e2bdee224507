import {
  formatCount,
  isMatchDecided,
  isMatchPlayer,
  type MatchDetails,
  type TournamentDetails,
} from '@jabstep/shared';
import { useMemo, useState } from 'react';
import { getDeviceTimeZone, joinDetails } from '../../lib/format';
import { useSession } from '../../lib/session';
import { useNow } from '../../lib/useNow';
import { Chip } from '../../ui/Choices';
import { Column, Row } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { HeadlinePanel } from './HeadlinePanel';
import { MatchListRow } from './MatchListRow';
import type { SectionProps } from './sectionProps';
import { compareMatchTimes, findStanding } from './selectors';
import { FORMAT_DESCRIPTIONS, getRoundHeading } from './tournamentText';

/** Matches with the same key share a heading. Keys ascend down the list. */
function getGroupKey({ format }: TournamentDetails, match: MatchDetails): number {
  return format === 'ladder' ? Number(isMatchDecided(match)) : match.round;
}

/** A ladder lists its newest matches first. The other formats list each round by time. */
function sortMatches(tournament: TournamentDetails): MatchDetails[] {
  const matches = [...tournament.matches];
  if (tournament.format === 'ladder') matches.reverse();
  else matches.sort(compareMatchTimes);
  return matches.sort(
    (first, second) => getGroupKey(tournament, first) - getGroupKey(tournament, second),
  );
}

function getGroupHeading(tournament: TournamentDetails, match: MatchDetails): string {
  if (tournament.format === 'ladder') return isMatchDecided(match) ? 'Results' : 'Open challenges';
  const heading = getRoundHeading(tournament, match.round);
  if (tournament.format === 'bracket') return heading;
  const roundMatches = tournament.matches.filter(({ round }) => round === match.round);
  const resting = tournament.standings.find(
    ({ playerId }) => !roundMatches.some((roundMatch) => isMatchPlayer(roundMatch, playerId)),
  );
  return joinDetails(heading, resting && `${resting.player.displayName} rests`);
}

export function ScheduleSection({ query, tournament, onSelectMatch }: SectionProps) {
  const { uid } = useSession();
  const now = useNow();
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const matches = useMemo(
    () => sortMatches(tournament).filter((match) => !isOwnOnly || isMatchPlayer(match, uid)),
    [tournament, isOwnOnly, uid],
  );

  const header = (
    <>
      <HeadlinePanel tournament={tournament} onSelectMatch={onSelectMatch} />
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="dim">
          {joinDetails(
            formatCount(matches.length, 'match', 'matches'),
            `${matches.filter(isMatchDecided).length} decided`,
            tournament.timeZone !== getDeviceTimeZone() && 'Times are local to the tournament',
          )}
        </Text>
        {findStanding(tournament, uid) && (
          <Column>
            <Chip
              label="Only mine"
              role="checkbox"
              isSelected={isOwnOnly}
              onPress={() => setIsOwnOnly(!isOwnOnly)}
            />
          </Column>
        )}
      </Row>
    </>
  );

  function renderMatch(match: MatchDetails, index: number) {
    const previous = matches[index - 1];
    const isFirstInGroup =
      !previous || getGroupKey(tournament, previous) !== getGroupKey(tournament, match);
    return (
      <>
        {isFirstInGroup && <Section title={getGroupHeading(tournament, match)} />}
        <MatchListRow
          tournament={tournament}
          match={match}
          now={now}
          onSelectMatch={onSelectMatch}
        />
      </>
    );
  }

  return (
    <List
      query={query}
      header={header}
      getItems={() => matches}
      renderItem={renderMatch}
      empty={{ icon: 'stairs-up', title: 'No challenges yet', message: FORMAT_DESCRIPTIONS.ladder }}
    />
  );
}
