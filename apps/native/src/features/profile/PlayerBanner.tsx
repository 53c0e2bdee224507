import { PLAYSTYLE_LABELS, type PlayerProfile } from '@jabstep/shared';
import { joinDetails } from '../../lib/format';
import { Avatar, type AvatarSubject } from '../../ui/Avatar';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';

/** `profile` is `null` if it is private, and `undefined` if it has not loaded. */
export function PlayerBanner({
  player,
  profile,
}: {
  player: AvatarSubject;
  profile?: PlayerProfile | null;
}) {
  return (
    <Panel>
      <Row gap="md">
        <Avatar player={player} size={64} />
        <Column isFlexible>
          <Row justify="space-between" isWrapping>
            <Text variant="heading">{player.displayName}</Text>
            {profile && <Text variant="scoreMedium">{profile.rating}</Text>}
          </Row>
          {profile && (
            <Text variant="caption" color="dim">
              {joinDetails(profile.position, PLAYSTYLE_LABELS[profile.playstyle], profile.homeCity)}
            </Text>
          )}
          {profile === null && (
            <Text variant="caption" color="dim">
              Private profile
            </Text>
          )}
        </Column>
      </Row>
    </Panel>
  );
}
