import { colors, shape, type ColorName } from '@jabstep/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

const STROKE_WIDTH = 1.25;

type Outline = (width: number, height: number) => number[][];

function createLeaningOutline(degrees: number): Outline {
  return (width, height) => {
    const offset = height * Math.tan((degrees * Math.PI) / 180);
    return [
      [offset, 0],
      [width, 0],
      [width - offset, height],
      [0, height],
    ];
  };
}

const { cornerCut: cut } = shape;

// Polygons instead of transforms, because Android does not support skew on views.
const OUTLINES = {
  panel: (width, height) => [
    [cut, 0],
    [width, 0],
    [width, height - cut],
    [width - cut, height],
    [0, height],
    [0, cut],
  ],
  octagon: (width, height) => [
    [cut, 0],
    [width - cut, 0],
    [width, cut],
    [width, height - cut],
    [width - cut, height],
    [cut, height],
    [0, height - cut],
    [0, cut],
  ],
  button: createLeaningOutline(shape.buttonSkewDegrees),
  tag: createLeaningOutline(shape.tagSkewDegrees),
} satisfies Record<string, Outline>;

interface ShapeBackgroundProps {
  outline: keyof typeof OUTLINES;
  fill?: ColorName;
  stroke?: ColorName;
}

/** Fills its parent with one of the brand's shapes. Render it as the first child. */
export function ShapeBackground({ outline, fill, stroke }: ShapeBackgroundProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const points = OUTLINES[outline](size.width - STROKE_WIDTH, size.height - STROKE_WIDTH).map(
    (point) => point.map((coordinate) => coordinate + STROKE_WIDTH / 2),
  );
  return (
    <View
      style={styles.background}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      aria-hidden
    >
      {size.width > 0 && (
        <Svg width={size.width} height={size.height}>
          <Polygon
            points={points.join(' ')}
            fill={fill ? colors[fill] : 'none'}
            stroke={stroke && colors[stroke]}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
