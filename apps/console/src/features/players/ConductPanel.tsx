import { CREDIBILITY_HOLD_THRESHOLD, type ConductRecord } from '@jabstep/shared';
import { formatDate } from '../../lib/format';
import { Avatar } from '../../ui/Avatar';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { PlayerLink } from '../../ui/PlayerLink';
import { CaseHistory } from './CaseHistory';
import { StatusTag } from './StatusTag';

function StatTile({
  label,
  value,
  className,
}: {
  label: string;
  value: number | string;
  className: string;
}) {
  return (
    <div className={`flex-auto border-l-rail bg-raised px-2 pt-2 pb-1 ${className}`}>
      <dt className="label text-dim">{label}</dt>
      <dd className="text-2xl font-bold">{value}</dd>
    </div>
  );
}

interface ConductPanelProps {
  title: string;
  record: ConductRecord;
  avatarSize?: number;
}

export function ConductPanel({ title, record, avatarSize = 56 }: ConductPanelProps) {
  const { player } = record;
  const isCredibilityLow = player.credibility < CREDIBILITY_HOLD_THRESHOLD;
  return (
    <Panel title={title} accessory={<StatusTag player={player} />}>
      <div className="flex items-center gap-4">
        <Avatar player={player} size={avatarSize} />
        <div className="min-w-0 wrap-anywhere">
          <p className="text-lg">
            <PlayerLink player={player} />
          </p>
          <p className="text-sm text-dim">
            {player.homeCity && `${player.homeCity} · `}Joined {formatDate(player.createdAt)}
          </p>
        </div>
      </div>
      <dl className="flex flex-wrap gap-1.5">
        <StatTile
          label="Credibility"
          value={player.credibility}
          className={isCredibilityLow ? 'border-down text-down' : 'border-action'}
        />
        <StatTile label="Rating" value={player.rating} className="border-ball" />
        <StatTile label="Record" value={`${player.wins}–${player.losses}`} className="border-win" />
      </dl>
      {player.suspensionReason && (
        <Notice title="Reason for the suspension" color="ball">
          {player.suspensionReason}
        </Notice>
      )}
      <div className="@container">
        <CaseHistory record={record} />
      </div>
    </Panel>
  );
}
