import { PLAYSTYLE_LABELS, type PlayerCard } from '@jabstep/shared';
import { joinDetails } from '../lib/format';
import { useAppNavigation } from '../lib/routes';
import { Avatar } from './Avatar';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

interface PlayerRowProps extends Omit<ListRowProps, 'title'> {
  player: PlayerCard;
  /** Appended to the position and playstyle. */
  detail?: string;
}

/** Opens the player's profile unless `onPress` is given. */
export function PlayerRow({ player, detail, leading, ...rowProps }: PlayerRowProps) {
  const navigation = useAppNavigation();
  const { profile } = player;
  return (
    <ListRow
      title={player.displayName}
      subtitle={
        profile
          ? joinDetails(profile.position, PLAYSTYLE_LABELS[profile.playstyle], detail)
          : joinDetails('Private', detail)
      }
      leading={
        <Row gap="sm">
          {leading}
          <Avatar player={player} />
        </Row>
      }
      trailing={
        profile && !rowProps.actions ? (
          <Text variant="scoreSmall">{profile.rating}</Text>
        ) : undefined
      }
      accessibilityDetails={profile ? `rating ${profile.rating}` : undefined}
      onPress={() => navigation.push('Profile', { playerId: player.id })}
      {...rowProps}
    />
  );
}
