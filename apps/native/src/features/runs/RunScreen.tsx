import { formatCount, type RunDetails } from '@jabstep/shared';
import { useEffect } from 'react';
import { useActionQuery } from '../../lib/data/actions';
import { formatDateTime } from '../../lib/format';
import type { ScreenProps } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { useShareLink } from '../../lib/useShareLink';
import { IconButton } from '../../ui/Button';
import { PlayerRow } from '../../ui/PlayerRow';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { StatTiles } from '../../ui/StatTiles';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ChallengeView } from './ChallengeView';
import { AttendanceButton, HostActions } from './RunActions';
import { RunOverview } from './RunOverview';
import { RUN_STATUS_LABELS } from './RunRow';
import { describeHeadcount, describeSkillRange, getCourtName } from './runText';
import { useLiveRun } from './useLiveRun';

function PickupRunView({ storedRun, refetch }: { storedRun: RunDetails; refetch: () => unknown }) {
  const run = useLiveRun(storedRun);
  const shareLink = useShareLink();
  const isHost = useSession().uid === run.hostId;
  const hiddenCount = storedRun.headcount - storedRun.attendees.length;

  useEffect(() => {
    if (run.headcount !== storedRun.headcount) refetch();
  }, [run.headcount, storedRun.headcount, refetch]);

  return (
    <Screen
      title="Run"
      headerRight={
        <IconButton
          icon="share-variant-outline"
          label="Share run"
          onPress={() =>
            shareLink(
              `Run at ${getCourtName(run)}, ${formatDateTime(run.startsAt, run.timeZone)}.`,
              { kind: 'run', id: run.id },
            )
          }
        />
      }
      footer={isHost ? <HostActions run={run} /> : <AttendanceButton run={run} />}
    >
      <RunOverview run={run} statusLabel={RUN_STATUS_LABELS[run.status]}>
        <SegmentedBar label="Places taken" fraction={run.headcount / run.capacity} />
        <Text variant="strong" aria-live="polite">
          {describeHeadcount(run)}
        </Text>
      </RunOverview>
      <StatTiles
        stats={[
          { label: 'Level', value: describeSkillRange(run), rail: 'ball' },
          { label: 'Average rating', value: run.averageRating ?? '–', rail: 'win' },
        ]}
      />
      <Section title="Who is going">
        {run.attendees.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            tag={player.id === run.hostId && <Tag label="Host" color="win" />}
          />
        ))}
      </Section>
      {hiddenCount > 0 && (
        <Text color="dim">
          And {formatCount(hiddenCount, 'more player')}.
          {!run.isAttending && ' Players on a run see each other.'}
        </Text>
      )}
    </Screen>
  );
}

export function RunScreen({ route }: ScreenProps<'Run'>) {
  const query = useActionQuery('getRun', route.params);
  const run = query.data;
  if (!run)
    return (
      <Screen title="Run">
        <QueryFallback query={query} />
      </Screen>
    );
  return run.challenge ? (
    <ChallengeView run={run} challenge={run.challenge} />
  ) : (
    <PickupRunView storedRun={run} refetch={query.refetch} />
  );
}
