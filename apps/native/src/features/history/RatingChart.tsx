import { applyOpacity, colors } from '@jabstep/design-tokens';
import type { RatingPoint, Serialized } from '@jabstep/shared';
import { Canvas, Circle, Line, LinearGradient, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatDate } from '../../lib/format';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { plotRatings } from './ratingHistory';

const CHART_HEIGHT = 150;
const CHART_PADDING = 8;

export function RatingChart({ points }: { points: Serialized<RatingPoint>[] }) {
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const ratings = points.map(({ rating }) => rating);
  const positions = plotRatings(ratings, { width, height: CHART_HEIGHT, padding: CHART_PADDING });
  const lastIndex = points.length - 1;
  const point = points[touchedIndex ?? lastIndex];
  const position = positions[touchedIndex ?? lastIndex];
  if (!point || !position || lastIndex === 0)
    return (
      <Panel>
        <Text color="dim">Your rating line starts with your first confirmed game.</Text>
      </Panel>
    );

  function selectNearestPoint({ x }: { x: number }) {
    const index = Math.round(((x - CHART_PADDING) / (width - 2 * CHART_PADDING)) * lastIndex);
    setTouchedIndex(Math.min(lastIndex, Math.max(0, index)));
  }

  // The horizontal threshold leaves vertical drags to the surrounding list.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).onEnd(selectNearestPoint),
  );
  const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  return (
    <Panel>
      <Row justify="space-between" aria-live="polite">
        <Text variant="scoreMedium">{point.rating}</Text>
        <Text variant="label" color="dim">
          {formatDate(point.at)}
        </Text>
      </Row>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Rating over time, from ${ratings[0]} to ${ratings[lastIndex]}`}
          collapsable={false}
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Canvas style={{ width, height: CHART_HEIGHT }}>
              <Path path={`${linePath} V${CHART_HEIGHT} H${CHART_PADDING} Z`}>
                <LinearGradient
                  start={{ x: 0, y: 0 }}
                  end={{ x: 0, y: CHART_HEIGHT }}
                  colors={[applyOpacity('action', 0.25), applyOpacity('action', 0)]}
                />
              </Path>
              <Line
                p1={{ x: position.x, y: 0 }}
                p2={{ x: position.x, y: CHART_HEIGHT }}
                color={colors.line}
                strokeWidth={1}
              />
              <Path
                path={linePath}
                style="stroke"
                strokeWidth={2.5}
                strokeJoin="round"
                color={colors.action}
              />
              <Circle cx={position.x} cy={position.y} r={5} color={colors.ink} />
            </Canvas>
          )}
        </View>
      </GestureDetector>
      <Text variant="caption" color="dim">
        Low {Math.min(...ratings)} · High {Math.max(...ratings)} · Touch the line to read a point
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
