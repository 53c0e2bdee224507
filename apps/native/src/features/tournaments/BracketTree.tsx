import { applyOpacity, spacing } from '@jabstep/design-tokens';
import { isMatchDecided } from '@jabstep/shared';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useNow } from '../../lib/useNow';
import { Text } from '../../ui/Text';
import { BracketNodeCard, MAX_BRACKET_FONT_SCALE } from './BracketNodeCard';
import { getBracketRounds } from './bracketRounds';
import type { SectionProps } from './sectionProps';
import { getRoundHeading } from './tournamentText';

const VISIBLE_ROUND_COUNT = 2;
const NODE_HEIGHT = 104;
const HEADING_HEIGHT = spacing.xxl;
const CONNECTOR_COLOR = applyOpacity('dim', 0.4);

/**
 * Shows two rounds at a time. The tree is only as tall as the leftmost visible round, so it
 * contracts as the player swipes, and the last rounds of 32 players fit on one screen.
 */
export function BracketTree({ tournament, onSelectMatch }: Omit<SectionProps, 'query'>) {
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const rounds = getBracketRounds(tournament);
  // Leaves room for the connectors into the next round, which show that the tree scrolls.
  const previewWidth = rounds.length > VISIBLE_ROUND_COUNT ? spacing.md : 0;
  const columnWidth = (width - previewWidth) / Math.min(rounds.length, VISIBLE_ROUND_COUNT);
  const nodeHeight = NODE_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_BRACKET_FONT_SCALE);
  const firstRoundHeight = nodeHeight * 2 ** (rounds.length - 1);
  const maxScrollX = rounds.length * columnWidth + previewWidth - width;

  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const hasInitialScrollRef = useRef(false);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const heightStyle = useAnimatedStyle(() => {
    const passedRoundCount = clamp(scrollX.get(), 0, maxScrollX) / columnWidth;
    return { height: HEADING_HEIGHT + firstRoundHeight / 2 ** passedRoundCount };
  });

  function scrollToCurrentRoundOnce() {
    if (hasInitialScrollRef.current) return;
    hasInitialScrollRef.current = true;
    const currentRound =
      tournament.matches.find((match) => !isMatchDecided(match))?.round ?? rounds.length;
    const x = Math.max(0, currentRound - VISIBLE_ROUND_COUNT) * columnWidth;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      snapToInterval={columnWidth}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={scrollToCurrentRoundOnce}
      style={styles.scrollView}
      contentContainerStyle={{ paddingRight: previewWidth }}
    >
      <Animated.View style={[styles.tree, heightStyle]}>
        {rounds.map((nodes, roundIndex) => (
          <View key={roundIndex} style={{ width: columnWidth }}>
            <View style={styles.heading}>
              <Text
                variant="label"
                color="dim"
                role="heading"
                maxFontSizeMultiplier={MAX_BRACKET_FONT_SCALE}
              >
                {getRoundHeading(tournament, roundIndex + 1)}
              </Text>
            </View>
            {nodes.map((node, index) => (
              <View key={index} style={[styles.node, { minHeight: nodeHeight }]}>
                {roundIndex > 0 && <View style={[styles.connector, styles.incoming]} />}
                {nodes.length > 1 && (
                  <View style={[styles.connector, index % 2 === 0 ? styles.down : styles.up]} />
                )}
                <BracketNodeCard
                  tournament={tournament}
                  node={node}
                  now={now}
                  onSelectMatch={onSelectMatch}
                />
              </View>
            ))}
          </View>
        ))}
      </Animated.View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the enclosing list, so that the tree scrolls from edge to edge.
  scrollView: { marginHorizontal: -spacing.lg },
  tree: { flexDirection: 'row', overflow: 'hidden' },
  heading: { height: HEADING_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  node: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  connector: { position: 'absolute', width: spacing.lg, borderColor: CONNECTOR_COLOR },
  incoming: { left: 0, top: '50%', borderTopWidth: 1 },
  down: { right: 0, top: '50%', bottom: 0, borderTopWidth: 1, borderRightWidth: 1 },
  up: { right: 0, top: 0, bottom: '50%', borderBottomWidth: 1, borderRightWidth: 1 },
});
