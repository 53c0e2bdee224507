import { spacing } from '@jabstep/design-tokens';
import type { TournamentStanding } from '@jabstep/shared';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../lib/session';
import { PlayerRow } from '../../ui/PlayerRow';
import { Text } from '../../ui/Text';

interface StandingRowProps extends Omit<ComponentProps<typeof PlayerRow>, 'player'> {
  standing: TournamentStanding;
  /** A rank or a seed. `null` shows no number. */
  ordinal: number | null;
}

export function StandingRow({ standing, ordinal, ...rowProps }: StandingRowProps) {
  const isViewer = useSession().uid === standing.playerId;
  return (
    <PlayerRow
      player={standing.player}
      titleColor={isViewer ? 'action' : undefined}
      leading={
        ordinal !== null && (
          <Text variant="strong" color="dim" isCentered style={styles.ordinal}>
            {ordinal}
          </Text>
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ ordinal: { minWidth: spacing.xl } });
