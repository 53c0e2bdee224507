import { durationsMs } from '@jabstep/design-tokens';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from './Text';

/** Counts to `rating` when it changes. Reanimated skips the animation under reduced motion. */
export function RatingCounter({
  label,
  rating,
  initialRating = rating,
}: {
  label: string;
  rating: number;
  initialRating?: number;
}) {
  const animatedRating = useSharedValue(initialRating);
  const [shownRating, setShownRating] = useState(initialRating);

  useEffect(
    () => animatedRating.set(withTiming(rating, { duration: durationsMs.counter })),
    [animatedRating, rating],
  );
  useAnimatedReaction(
    () => Math.round(animatedRating.get()),
    (roundedRating) => scheduleOnRN(setShownRating, roundedRating),
  );

  return (
    <View accessible role="group" aria-label={`${label} ${rating}`}>
      <Text variant="scoreLarge" allowFontScaling={false}>
        {shownRating}
      </Text>
    </View>
  );
}
