import { applyOpacity, spacing } from '@jabstep/design-tokens';
import { isMatchDecided } from '@jabstep/shared';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useNow } from '../../lib/useNow';
import { Text } from '../../ui/Text';
import { BracketNodeCard } from './BracketNodeCard';
import { getBracketRounds } from './bracketRounds';
import type { SectionProps } from './sectionProps';
import { getRoundHeading } from './tournamentText';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const DEFAULT_CARD_HEIGHT = 88;
const HEADING_HEIGHT = spacing.xxl;
const CONNECTOR_COLOR = applyOpacity('dim', 0.4);

/**
 * Shows two rounds at a time, or one with large text. The tree is only as tall as the leftmost
 * visible round, so it contracts as it scrolls, and the last rounds of 32 players fit on one screen.
 */
export function BracketTree({ tournament, onSelectMatch }: Omit<SectionProps, 'query'>) {
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const rounds = getBracketRounds(tournament);
  const visibleRoundCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  // Leaves room for the connectors into the next round, which show that the tree scrolls.
  const previewWidth = rounds.length > visibleRoundCount ? spacing.md : 0;
  const columnWidth = (width - previewWidth) / Math.min(rounds.length, visibleRoundCount);
  // Every card has the same height, which depends on the text size.
  const [cardHeight, setCardHeight] = useState(DEFAULT_CARD_HEIGHT);
  const nodeHeight = cardHeight + spacing.lg;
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

  function measureCard({ nativeEvent }: LayoutChangeEvent) {
    setCardHeight(Math.max(DEFAULT_CARD_HEIGHT, Math.round(nativeEvent.layout.height)));
  }

  function scrollToCurrentRoundOnce() {
    if (hasInitialScrollRef.current) return;
    hasInitialScrollRef.current = true;
    const currentRound =
      tournament.matches.find((match) => !isMatchDecided(match))?.round ?? rounds.length;
    const x = Math.max(0, currentRound - visibleRoundCount) * columnWidth;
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
              <Text variant="label" color="dim" role="heading" numberOfLines={1}>
                {getRoundHeading(tournament, roundIndex + 1)}
              </Text>
            </View>
            {nodes.map((node, index) => (
              <View key={index} style={[styles.node, { minHeight: nodeHeight }]}>
                {roundIndex > 0 && <View style={[styles.connector, styles.incoming]} />}
                {nodes.length > 1 && (
                  <View style={[styles.connector, index % 2 === 0 ? styles.down : styles.up]} />
                )}
                <View onLayout={nodes.length === 1 ? measureCard : undefined}>
                  <BracketNodeCard
                    tournament={tournament}
                    node={node}
                    now={now}
                    onSelectMatch={onSelectMatch}
                  />
                </View>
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
