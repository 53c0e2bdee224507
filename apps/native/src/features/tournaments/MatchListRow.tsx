import { colors, spacing } from '@jabstep/design-tokens';
import type { MatchDetails } from '@jabstep/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../lib/format';
import { useSession } from '../../lib/session';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MatchSideLines } from './MatchSideLines';
import { describeMatchSides, getMatchSides } from './matchSides';
import type { SectionProps } from './sectionProps';
import {
  describeHoop,
  describeMatchStatus,
  describeRound,
  formatMatchTime,
} from './tournamentText';

interface MatchListRowProps extends Omit<SectionProps, 'query'> {
  match: MatchDetails;
  now: Date;
}

export const MatchListRow = memo(function MatchListRow({
  tournament,
  match,
  now,
  onSelectMatch,
}: MatchListRowProps) {
  const sides = getMatchSides(tournament, match, useSession().uid);
  const statusLabel = describeMatchStatus(match);
  const details = statusLabel
    ? [statusLabel]
    : [formatMatchTime(match, tournament.timeZone, now), describeHoop(match)];
  return (
    <Touchable
      label={`${describeRound(tournament, match.round)}, ${describeMatchSides(match, sides)}, ${joinDetails(...details)}`}
      onPress={() => onSelectMatch(match.id)}
      style={styles.row}
    >
      <Column isFlexible>
        <MatchSideLines sides={sides} />
      </Column>
      <Column justify="center" style={styles.details}>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color={match.isUnplayable ? 'down' : 'dim'}>
            {detail}
          </Text>
        ))}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.panel,
  },
  details: {
    width: '36%',
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
  },
});
