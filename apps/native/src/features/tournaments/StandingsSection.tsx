import { formatCount, formatSignedNumber } from '@jabstep/shared';
import { joinDetails } from '../../lib/format';
import { Column } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { HeadlinePanel } from './HeadlinePanel';
import type { SectionProps } from './sectionProps';
import { StandingRow } from './StandingRow';
import { describeRecord } from './tournamentText';

export function StandingsSection({ query, ...headlineProps }: SectionProps) {
  return (
    <List
      query={query}
      header={
        <>
          <HeadlinePanel {...headlineProps} />
          <Text variant="caption" color="dim">
            One point a win. Ties go to results among the tied, then point difference, then seed.
          </Text>
        </>
      }
      getItems={({ standings }) => standings}
      renderItem={(standing, index) => (
        <StandingRow
          standing={standing}
          ordinal={index + 1}
          subtitle={joinDetails(
            describeRecord(standing),
            `Diff ${formatSignedNumber(standing.pointDifference)}`,
          )}
          accessibilityDetails={`place ${index + 1}, ${formatCount(standing.points, 'point')}`}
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
      empty={null}
    />
  );
}
