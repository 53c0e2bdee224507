'use client';

import { useSearchParams } from 'next/navigation';
import { useActionQuery } from '../../lib/actions';
import { NotFound } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { QueryView } from '../../ui/QueryView';
import { GamesPanel } from '../games/GamesPanel';
import { AuditLogPanel } from '../logs/AuditLogPanel';
import { ConductPanel } from './ConductPanel';
import { PlayerActions } from './PlayerActions';

function PlayerView({ playerId }: { playerId: string }) {
  const query = useActionQuery('getConductRecord', { playerId });
  const player = query.data?.player;
  return (
    <Page
      title={player?.displayName ?? 'Player'}
      parent={{ title: 'Players', path: '/players/' }}
      accessory={player && <PlayerActions player={player} />}
    >
      <QueryView query={query}>
        {(record) => (
          <>
            <ConductPanel title="Standing" record={record} avatarSize={96} />
            <AuditLogPanel title="Decisions involving them" playerId={playerId} />
            <GamesPanel player={record.player} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function PlayerScreen() {
  const playerId = useSearchParams().get('id');
  return playerId ? <PlayerView key={playerId} playerId={playerId} /> : <NotFound />;
}
