import { colors, shape } from '@jabstep/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';

/** Centers a pin in a full-size touch target. */
export function PinTarget({ children }: { children: ReactNode }) {
  return (
    <View collapsable={false} style={styles.target}>
      {children}
    </View>
  );
}

export function CourtPin() {
  return (
    <PinTarget>
      <View style={styles.court} />
    </PinTarget>
  );
}

export function OwnPin() {
  return <View style={styles.own} />;
}

/** Clusters of courts are square and those that include a player are round. */
export function ClusterPin({ count, hasPlayers }: { count: number; hasPlayers: boolean }) {
  return (
    <PinTarget>
      <View style={[styles.cluster, hasPlayers && styles.playerCluster]}>
        <Text variant="strong" color="page" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </PinTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    width: shape.minTouchTarget,
    height: shape.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  court: { width: 18, height: 18, backgroundColor: colors.ball, transform: [{ rotate: '45deg' }] },
  own: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 4,
    borderColor: colors.action,
    backgroundColor: colors.ink,
  },
  cluster: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ball,
  },
  playerCluster: { minWidth: 36, height: 36, borderRadius: 18, backgroundColor: colors.action },
});
