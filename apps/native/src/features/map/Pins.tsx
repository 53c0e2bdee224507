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

function CountLabel({ count, variant }: { count: number; variant: 'strong' | 'label' }) {
  return (
    <Text variant={variant} color="page" allowFontScaling={false} numberOfLines={1}>
      {count}
    </Text>
  );
}

/** Players are counted in a circle and courts in a square. */
export function ClusterPin({
  playerCount,
  courtCount,
}: {
  playerCount: number;
  courtCount: number;
}) {
  const hasPlayers = playerCount > 0;
  return (
    <PinTarget>
      {hasPlayers && (
        <View style={[styles.cluster, styles.playerCluster]}>
          <CountLabel count={playerCount} variant="strong" />
        </View>
      )}
      {courtCount > 0 && (
        <View style={hasPlayers ? styles.courtBadge : styles.cluster}>
          <CountLabel count={courtCount} variant={hasPlayers ? 'label' : 'strong'} />
        </View>
      )}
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
  courtBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 3,
    backgroundColor: colors.ball,
  },
  playerCluster: { minWidth: 36, height: 36, borderRadius: 18, backgroundColor: colors.action },
});
