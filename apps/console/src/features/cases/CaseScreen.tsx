'use client';

import type { CaseDetails, CaseKind } from '@jabstep/shared';
import { useSearchParams } from 'next/navigation';
import { useEffect } from 'react';
import { useActionQuery } from '../../lib/actions';
import { NotFound } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { QueryView } from '../../ui/QueryView';
import { GamesPanel } from '../games/GamesPanel';
import { ConductPanel } from '../players/ConductPanel';
import { PlayerTable } from '../players/PlayerTable';
import { useQueues } from '../queues/QueueProvider';
import { parseCaseKind, QUEUES } from '../queues/queues';
import { EvidencePanel } from './EvidencePanel';
import { RulingPanel } from './RulingPanel';

const PARTY_TITLES: Record<CaseKind, { accused: string; other: string }> = {
  dispute: { accused: 'Logged the game', other: 'Disputed it' },
  report: { accused: 'Reported player', other: 'Reported by' },
  hold: { accused: 'Held player', other: 'Opponent' },
  signal: { accused: 'Flagged player', other: 'Opponent' },
};

function CaseLayout({ details }: { details: CaseDetails }) {
  const { evidence, parties, otherPlayers } = details;
  const titles = PARTY_TITLES[evidence.kind];
  const [accused, counterpart] = parties;
  if (!accused) return <NotFound />;
  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[minmax(0,1fr)_20rem]">
      <EvidencePanel evidence={evidence} />
      <div className="top-8 xl:sticky xl:row-span-3">
        <RulingPanel details={details} accused={accused} />
      </div>
      <div className="grid grid-cols-[repeat(auto-fit,minmax(min(19rem,100%),1fr))] gap-4">
        {parties.map((record, index) => (
          <ConductPanel
            key={record.player.id}
            title={index === 0 ? titles.accused : titles.other}
            record={record}
          />
        ))}
        {otherPlayers.length > 0 && (
          <div className="col-span-full">
            <Panel title="Also involved">
              <PlayerTable players={otherPlayers} />
            </Panel>
          </div>
        )}
      </div>
      <GamesPanel
        player={accused.player}
        opponents={counterpart && [counterpart.player, ...otherPlayers]}
      />
    </div>
  );
}

function CaseView({ kind, caseId }: { kind: CaseKind; caseId: string }) {
  const query = useActionQuery('getCase', { kind, caseId });
  const queueItems = useQueues()[kind].data;

  // A case leaves the live queue when another moderator decides it.
  const isAbsentFromQueue = queueItems?.every(({ id }) => id !== caseId);
  const { refetch } = query;
  useEffect(() => {
    if (isAbsentFromQueue) void refetch();
  }, [isAbsentFromQueue, refetch]);

  return (
    <Page title={QUEUES[kind].caseTitle} parent={QUEUES[kind]}>
      <QueryView query={query}>{(details) => <CaseLayout details={details} />}</QueryView>
    </Page>
  );
}

export function CaseScreen() {
  const searchParams = useSearchParams();
  const kind = parseCaseKind(searchParams.get('kind'));
  const caseId = searchParams.get('id');
  return kind && caseId ? <CaseView key={caseId} kind={kind} caseId={caseId} /> : <NotFound />;
}
