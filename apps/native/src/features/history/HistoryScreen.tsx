import { useState } from 'react';
import { useActionQuery } from '../../lib/data/actions';
import type { NamedPlayer, ScreenProps } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { Choices } from '../../ui/Choices';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BadgeProgressList } from '../badges/BadgeLists';
import { GameHistoryList } from './GameHistoryList';
import { StatsList } from './StatsList';

const VIEW_LABELS = { games: 'Games', stats: 'Stats', badges: 'Badges' };

function OwnBadges() {
  const query = useActionQuery('getProfile', { playerId: useSession().uid });
  return (
    <QueryView query={query}>
      {({ badges }) => <BadgeProgressList counts={badges ?? {}} />}
    </QueryView>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('games');
  const [opponent, setOpponent] = useState(route.params.opponent);
  const viewChoices = (
    <Choices label="View" options={VIEW_LABELS} value={view} onChange={setView} />
  );

  function showGamesAgainst(player: NamedPlayer) {
    setOpponent(player);
    setView('games');
  }

  return (
    <Screen title="History & stats" isScrollable={view === 'badges'}>
      {view === 'games' && (
        <GameHistoryList header={viewChoices} opponent={opponent} onOpponentChange={setOpponent} />
      )}
      {view === 'stats' && <StatsList header={viewChoices} onSelectOpponent={showGamesAgainst} />}
      {view === 'badges' && (
        <>
          {viewChoices}
          <OwnBadges />
        </>
      )}
    </Screen>
  );
}
