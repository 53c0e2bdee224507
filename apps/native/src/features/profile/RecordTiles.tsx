import { formatStreak, type PlayerRecord } from '@jabstep/shared';
import { formatScore } from '../../lib/format';
import { StatTiles } from '../../ui/StatTiles';

export function RecordTiles({
  credibility,
  record,
}: {
  credibility: number | undefined;
  record: PlayerRecord | null;
}) {
  return (
    <StatTiles
      stats={[
        { label: 'Credibility', value: credibility ?? 'Private', rail: 'action' },
        {
          label: 'Streak',
          value: record ? formatStreak(record.currentStreak) : 'Private',
          rail: 'ball',
          valueColor: record && record.currentStreak > 0 ? 'ball' : 'ink',
        },
        {
          label: 'Record',
          value: record ? formatScore(record.wins, record.losses) : 'Private',
          rail: 'win',
        },
      ]}
    />
  );
}
