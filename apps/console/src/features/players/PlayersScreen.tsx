'use client';

import { SearchX, UserCheck } from 'lucide-react';
import { useState } from 'react';
import { usePagedAction } from '../../lib/actions';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { PagedView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { PlayerTable } from './PlayerTable';

const NO_MATCHES = {
  icon: SearchX,
  title: 'No players found',
  message: 'Check the spelling. For a suspended player, type their name from its start.',
};
const NO_SUSPENSIONS = {
  icon: UserCheck,
  title: 'Nobody is suspended',
  message: 'Search for a player to see their history.',
};

export function PlayersScreen() {
  const [searchText, setSearchText] = useState<string>();
  const query = usePagedAction(
    'findPlayerSummaries',
    { query: searchText },
    (page) => page.players,
  );
  return (
    <Page title="Players" description="Find anyone, including private and suspended players.">
      <SearchField label="Search by name or id" onSearch={setSearchText} />
      <Panel title={searchText ? 'Results' : 'Suspended players'}>
        <PagedView query={query} empty={searchText ? NO_MATCHES : NO_SUSPENSIONS}>
          {(players) => <PlayerTable players={players} />}
        </PagedView>
      </Panel>
    </Page>
  );
}
