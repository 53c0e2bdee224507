import type { RunHeadcount, RunSummary } from '@jabstep/shared';
import { useIsFocused } from '@react-navigation/native';
import { useLiveDocument } from '../../lib/data/live';
import { isUpcoming } from './runText';

/** Overlays the live headcount and status on a run while its screen is focused. */
export function useLiveRun<Run extends RunSummary>(run: Run): Run {
  const { data, isLive } = useLiveDocument<RunHeadcount>(
    `runHeadcounts/${run.id}`,
    useIsFocused() && isUpcoming(run),
  );
  return data && isLive
    ? { ...run, headcount: data.headcount, capacity: data.capacity, status: data.status }
    : run;
}
