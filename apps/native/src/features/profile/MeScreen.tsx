import { formatCount } from '@jabstep/shared';
import { useActionQuery } from '../../lib/data/actions';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { PlayerBanner } from './PlayerBanner';
import { ProfileSections } from './ProfileSections';
import { RecordTiles } from './RecordTiles';

export function MeScreen() {
  const navigation = useAppNavigation();
  const player = useOwnPlayer();
  const query = useActionQuery('getProfile', { playerId: player.id });
  return (
    <Screen
      title="Me"
      headerRight={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.push('Settings')}
        />
      }
    >
      <PlayerBanner player={player} profile={player} />
      <RecordTiles credibility={player.credibility} record={player} />
      <Row>
        <Button
          label="Edit"
          accessibilityLabel="Edit player"
          variant="outline"
          size="small"
          isFlexible
          onPress={() => navigation.push('EditPlayer')}
        />
        <Button
          label="My code"
          variant="outline"
          size="small"
          isFlexible
          onPress={() => navigation.push('Qr', { mode: 'show' })}
        />
        <Button
          label="Share"
          accessibilityLabel="Share player card"
          variant="outline"
          size="small"
          isFlexible
          onPress={() => navigation.push('ShareCard', { kind: 'player' })}
        />
      </Row>
      <Column>
        <ListRow
          icon="chart-line"
          title="History & stats"
          onPress={() => navigation.push('History', {})}
        />
        <ListRow
          icon="account-multiple-outline"
          title="Friends"
          accessibilityDetails={formatCount(player.friendIds.length, 'friend')}
          onPress={() => navigation.push('Friends')}
        />
      </Column>
      <QueryView query={query}>{(view) => <ProfileSections view={view} />}</QueryView>
    </Screen>
  );
}
