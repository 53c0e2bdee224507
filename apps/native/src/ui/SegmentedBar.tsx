import { colors, type ColorName } from '@jabstep/design-tokens';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SEGMENT_COUNT = 16;
const SEGMENT_WIDTH = 20;
const BAR_HEIGHT = 9;

interface SegmentedBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function SegmentedBar({ label, fraction, color = 'action' }: SegmentedBarProps) {
  const filledCount = Math.round(fraction * SEGMENT_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Svg
        width="100%"
        height={BAR_HEIGHT}
        viewBox={`0 0 ${SEGMENT_COUNT * SEGMENT_WIDTH} ${BAR_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <Path
            key={index}
            d={`M${index * SEGMENT_WIDTH} ${BAR_HEIGHT} l2 -${BAR_HEIGHT} h17.5 l-2 ${BAR_HEIGHT} z`}
            fill={index < filledCount ? colors[color] : colors.line}
          />
        ))}
      </Svg>
    </View>
  );
}
