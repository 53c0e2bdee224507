'use client';

import { QUEUE_WINDOW_SIZE, type CaseKind } from '@jabstep/shared';
import { CircleCheck } from 'lucide-react';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { QueryView } from '../../ui/QueryView';
import { Tag } from '../../ui/Tag';
import { QueueList } from './QueueList';
import { useQueues } from './QueueProvider';
import { QUEUES } from './queues';

export function QueueScreen({ kind }: { kind: CaseKind }) {
  const { title, description } = QUEUES[kind];
  const queue = useQueues()[kind];
  const { count, isReconnecting } = queue;
  return (
    <Page
      title={title}
      description={description}
      accessory={
        count !== undefined && (
          <p role="status">
            <span className="pr-1 font-score text-5xl">{count}</span>{' '}
            <span className="label text-dim">open</span>
          </p>
        )
      }
    >
      <Panel
        title="Oldest first"
        accessory={isReconnecting && <Tag color="ball">Reconnecting</Tag>}
      >
        <QueryView query={queue}>
          {(items) =>
            items.length > 0 ? (
              <QueueList kind={kind} items={items} />
            ) : (
              <EmptyState
                icon={CircleCheck}
                title="All clear"
                message="New cases appear here as they come in."
              />
            )
          }
        </QueryView>
        {count !== undefined && count > QUEUE_WINDOW_SIZE && (
          <p className="text-sm text-dim">
            Showing the oldest {QUEUE_WINDOW_SIZE}. The rest move up as these are decided.
          </p>
        )}
      </Panel>
    </Page>
  );
}
