'use client';

import { SearchX, UserCheck } from 'lucide-react';
import { useState } from 'react';
import { usePagedAction } from '../../lib/actions';
import { Avatar } from '../../ui/Avatar';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { PlayerLink } from '../../ui/PlayerLink';
import { PagedView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { Table } from '../../ui/Table';
import { StatusTag } from './StatusTag';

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
          {(players) => (
            <Table headers={['Player', 'City', 'Credibility', 'Rating', 'Record', 'Status']}>
              {players.map((player) => (
                <tr key={player.id}>
                  <td>
                    <div className="flex items-center gap-3">
                      <Avatar player={player} />
                      <PlayerLink player={player} />
                    </div>
                  </td>
                  <td className="text-dim">{player.homeCity}</td>
                  <td className="font-bold">{player.credibility}</td>
                  <td className="font-score text-xl">{player.rating}</td>
                  <td>
                    {player.wins}–{player.losses}
                  </td>
                  <td>
                    <StatusTag player={player} />
                  </td>
                </tr>
              ))}
            </Table>
          )}
        </PagedView>
      </Panel>
    </Page>
  );
}
