import { useActionQuery } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { MatchupCard } from './MatchupCard';

export function MatchupsScreen({ navigation }: ScreenProps<'Matchups'>) {
  const query = useActionQuery('listMatchups', {});
  return (
    <Screen title="Best matchups" isScrollable={false}>
      <List
        query={query}
        getItems={(data) => data.players}
        renderItem={(matchup) => <MatchupCard matchup={matchup} />}
        header={<Section title="Active near you, most even first" />}
        empty={{
          icon: 'sword-cross',
          title: 'No matchups yet',
          message: 'Nobody near you has been active in the last few weeks.',
          action: { label: 'Invite friends', onPress: () => navigation.push('Friends') },
        }}
      />
    </Screen>
  );
}
