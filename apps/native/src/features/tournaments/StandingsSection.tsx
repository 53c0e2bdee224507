import { formatCount, formatSignedNumber } from '@jabstep/shared';
import { joinDetails } from '../../lib/format';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { SectionProps } from './sectionProps';
import { StandingList } from './StandingList';
import { StandingRow } from './StandingRow';
import { describeRecord } from './tournamentText';

export function StandingsSection(props: SectionProps) {
  return (
    <StandingList
      {...props}
      caption="One point a win. Ties go to results among the tied, then point difference, then seed."
      renderStanding={(standing, rank) => (
        <StandingRow
          standing={standing}
          ordinal={rank}
          subtitle={joinDetails(
            describeRecord(standing),
            `Diff ${formatSignedNumber(standing.pointDifference)}`,
          )}
          accessibilityDetails={`place ${rank}, ${formatCount(standing.points, 'point')}`}
          trailing={
            <Column align="flex-end">
              <Text variant="scoreSmall">{standing.points}</Text>
              <Text variant="label" color="dim">
                {standing.points === 1 ? 'Pt' : 'Pts'}
              </Text>
            </Column>
          }
        />
      )}
    />
  );
}
