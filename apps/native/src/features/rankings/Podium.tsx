import { spacing, type ColorName } from '@jabstep/design-tokens';
import type { RankedPlayer } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../lib/routes';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const RANK_COLORS: ColorName[] = ['win', 'silver', 'bronze'];
export const PODIUM_SIZE = RANK_COLORS.length;

export function Podium({ players, hasCrown }: { players: RankedPlayer[]; hasCrown: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch">
      {players.map((player, index) => {
        const color = RANK_COLORS[player.rank - 1];
        return (
          <Touchable
            key={player.id}
            label={`${player.displayName}, rank ${player.rank}, rating ${player.profile.rating}`}
            onPress={() => navigation.push('Profile', { playerId: player.id })}
            style={styles.slot}
          >
            <Panel accent={color} isGlowing={player.rank === 1} style={styles.frame}>
              <Row gap="xs">
                {hasCrown && index === 0 && <Icon name="crown" color="win" />}
                <Text variant="scoreSmall" color={color}>
                  #{player.rank}
                </Text>
              </Row>
              <Avatar player={player} size={56} />
              <Text variant="caption" isCentered numberOfLines={2}>
                {player.displayName}
              </Text>
              <Text variant="scoreSmall">{player.profile.rating}</Text>
            </Panel>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
