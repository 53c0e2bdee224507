import { TOURNAMENT_FORMAT_LABELS, type TournamentDetails } from '@jabstep/shared';
import { formatTime, joinDetails } from '../../lib/format';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { StatTiles } from '../../ui/StatTiles';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { FORMAT_DESCRIPTIONS, formatCalendarDate, TOURNAMENT_STATUS_TAGS } from './tournamentText';

export function TournamentOverview({ tournament }: { tournament: TournamentDetails }) {
  const { format, startsOn, startTime } = tournament;
  return (
    <>
      <Panel>
        <Row gap="sm" justify="space-between">
          <Text variant="label" color="dim">
            {joinDetails(TOURNAMENT_FORMAT_LABELS[format], tournament.groupName)}
          </Text>
          <Tag {...TOURNAMENT_STATUS_TAGS[tournament.status]} />
        </Row>
        <Text variant="heading">{formatCalendarDate(startsOn)}</Text>
        <Text variant="caption" color="dim">
          {FORMAT_DESCRIPTIONS[format]}
        </Text>
      </Panel>
      <StatTiles
        stats={[
          {
            label: 'Tip-off',
            value: formatTime(`${startsOn}T${startTime}:00Z`, 'UTC'),
            rail: 'action',
          },
          { label: 'Match', value: `${tournament.matchMinutes} min`, rail: 'win' },
          { label: 'Hoops', value: tournament.hoopCount, rail: 'ball' },
        ]}
      />
    </>
  );
}
