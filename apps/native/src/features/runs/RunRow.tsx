import type { RunStatus, RunSummary } from '@jabstep/shared';
import { joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { ScheduleRow } from '../../ui/ScheduleRow';
import { Tag } from '../../ui/Tag';
import {
  describeChallengeStatus,
  describeHeadcount,
  describeSkillRange,
  getCourtName,
  isUpcoming,
} from './runText';
import { useLiveRun } from './useLiveRun';

export const RUN_STATUS_LABELS: Record<RunStatus, string> = {
  open: 'Open',
  full: 'Full',
  cancelled: 'Cancelled',
  done: 'Over',
};

function PickupRunRow({ run: storedRun, onPress }: { run: RunSummary; onPress: () => void }) {
  const run = useLiveRun(storedRun);
  const statusLabel = run.status === 'open' ? undefined : RUN_STATUS_LABELS[run.status];
  const isGoing = run.isAttending && isUpcoming(run);
  const tagLabel = isGoing ? 'Going' : statusLabel;
  return (
    <ScheduleRow
      startsAt={run.startsAt}
      timeZone={run.timeZone}
      title={getCourtName(run)}
      subtitle={joinDetails(describeSkillRange(run), describeHeadcount(run), run.group?.name)}
      accessibilityDetails={tagLabel}
      trailing={tagLabel && <Tag label={tagLabel} color={isGoing ? 'up' : 'dim'} />}
      onPress={onPress}
    />
  );
}

export function RunRow({ run }: { run: RunSummary }) {
  const navigation = useAppNavigation();
  const openRun = () => navigation.push('Run', { runId: run.id });
  if (!run.challenge) return <PickupRunRow run={run} onPress={openRun} />;

  const { opponent, status } = run.challenge;
  return (
    <ScheduleRow
      startsAt={run.startsAt}
      timeZone={run.timeZone}
      title={`Challenge vs ${opponent.displayName}`}
      subtitle={joinDetails(describeChallengeStatus(run), getCourtName(run))}
      onPress={openRun}
      actions={
        status === 'accepted' &&
        isUpcoming(run) && (
          <Button
            label="Log"
            accessibilityLabel={`Log challenge against ${opponent.displayName}`}
            variant="outline"
            size="small"
            onPress={() =>
              navigation.push('LogGame', { opponent, courtId: run.court?.id, challengeId: run.id })
            }
          />
        )
      }
    />
  );
}
