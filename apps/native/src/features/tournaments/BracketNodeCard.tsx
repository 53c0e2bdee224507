import { colors, spacing } from '@jabstep/design-tokens';
import { isMatchDecided, isMatchPlayer, type TournamentDetails } from '@jabstep/shared';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../lib/session';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { BracketNode } from './bracketRounds';
import { MatchSideLines } from './MatchSideLines';
import { describeMatchSides, getMatchSide, getMatchSides, type MatchSide } from './matchSides';
import { describeMatchStatus, describeRound, formatMatchTime } from './tournamentText';

function CardContent({ caption, sides }: { caption: string; sides: MatchSide[] }) {
  return (
    <>
      <Text variant="caption" color="dim" numberOfLines={1}>
        {caption}
      </Text>
      <MatchSideLines sides={sides} />
    </>
  );
}

interface BracketNodeCardProps {
  tournament: TournamentDetails;
  node: BracketNode;
  now: Date;
  onSelectMatch: (matchId: string) => void;
}

export function BracketNodeCard({ tournament, node, now, onSelectMatch }: BracketNodeCardProps) {
  const { uid } = useSession();
  const { match, byePlayerId } = node;
  if (!match) {
    const byeSides = [byePlayerId, null].map((id) => getMatchSide(tournament, null, id, uid));
    return (
      <View accessible style={styles.card}>
        <CardContent caption="Bye" sides={byeSides} />
      </View>
    );
  }

  const sides = getMatchSides(tournament, match, uid);
  const caption = describeMatchStatus(match) ?? formatMatchTime(match, tournament.timeZone, now);
  const isHighlighted = isMatchPlayer(match, uid) && !isMatchDecided(match);
  return (
    <Touchable
      label={`${describeRound(tournament, match.round)}, ${describeMatchSides(match, sides)}, ${caption}`}
      onPress={() => onSelectMatch(match.id)}
      style={[styles.card, isHighlighted && styles.highlighted]}
    >
      <CardContent caption={caption} sides={sides} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  highlighted: { borderColor: colors.action },
});
