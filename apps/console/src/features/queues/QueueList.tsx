import {
  DAY_MS,
  isWithinWindow,
  MINUTE_MS,
  type CaseKind,
  type PlayerSummary,
} from '@jabstep/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ChevronRight } from 'lucide-react';
import Link from 'next/link';
import { useEffect, useState } from 'react';
import { callAction } from '../../lib/actions';
import { formatAge } from '../../lib/format';
import { getCasePath } from '../../lib/routes';
import { Avatar } from '../../ui/Avatar';
import { QueryView } from '../../ui/QueryView';
import { Tag } from '../../ui/Tag';
import type { QueueItem } from './queues';

function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function useQueuePlayers(items: QueueItem[]) {
  const ids = items.flatMap((item) => [item.playerId, item.complainantId]);
  const playerIds = [...new Set(ids.filter((id) => id !== null))];
  return useQuery({
    queryKey: ['getPlayerSummaries', playerIds],
    queryFn: async () => (await callAction('getPlayerSummaries', { playerIds })).players,
    placeholderData: keepPreviousData,
  });
}

interface QueueRowProps {
  kind: CaseKind;
  item: QueueItem;
  players: PlayerSummary[];
  now: Date;
}

/** Renders nothing until `players` includes the player of a newly arrived `item`. */
function QueueRow({ kind, item, players, now }: QueueRowProps) {
  const player = players.find(({ id }) => id === item.playerId);
  const complainant = players.find(({ id }) => id === item.complainantId);
  if (!player) return null;
  const isOverdue = !isWithinWindow(item.openedAt, DAY_MS, now);
  return (
    <li className="border-t">
      <Link
        href={getCasePath(kind, item.id)}
        className="flex items-center gap-4 px-2 py-3 transition hover:bg-raised"
      >
        <Avatar player={player} />
        <div className="min-w-0 flex-1">
          <p className="flex flex-wrap items-center gap-x-3">
            <bdi className="text-base font-bold">{player.displayName}</bdi>
            <Tag>{item.label}</Tag>
          </p>
          <p className="mt-1 line-clamp-2 text-sm text-dim wrap-anywhere">
            {complainant && (
              <span className="text-ink">
                From <bdi>{complainant.displayName}</bdi>
              </span>
            )}
            {complainant && item.summary && ' · '}
            {item.summary}
          </p>
        </div>
        <p
          className={`text-sm whitespace-nowrap ${isOverdue ? 'font-bold text-ball' : 'text-dim'}`}
        >
          {formatAge(item.openedAt, now)} ago
        </p>
        <ChevronRight size={18} className="shrink-0 text-dim" />
      </Link>
    </li>
  );
}

export function QueueList({ kind, items }: { kind: CaseKind; items: QueueItem[] }) {
  const now = useCurrentMinute();
  const playersQuery = useQueuePlayers(items);
  return (
    <QueryView query={playersQuery}>
      {(players) => (
        <ol>
          {items.map((item) => (
            <QueueRow key={item.id} kind={kind} item={item} players={players} now={now} />
          ))}
        </ol>
      )}
    </QueryView>
  );
}
