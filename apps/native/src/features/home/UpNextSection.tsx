import type { HomeSummary, UpcomingMatch } from '@jabstep/shared';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { ScheduleRow } from '../../ui/ScheduleRow';
import { Section } from '../../ui/Section';
import { RunRow } from '../runs/RunRow';

function MatchRow({ match }: { match: UpcomingMatch }) {
  const navigation = useAppNavigation();
  const { id, opponent, tournamentId } = match;
  return (
    <ScheduleRow
      startsAt={match.scheduledAt}
      title={`${match.roundName} vs ${opponent.displayName}`}
      subtitle={match.tournamentName}
      onPress={() => navigation.push('Tournament', { tournamentId })}
      actions={
        <Button
          label="Log"
          accessibilityLabel={`Log match against ${opponent.displayName}`}
          variant="outline"
          size="small"
          onPress={() => navigation.push('LogGame', { opponent, tournamentMatchId: id })}
        />
      }
    />
  );
}

export function UpNextSection({ summary }: { summary: HomeSummary }) {
  const entries = [
    ...summary.runs.map((run) => ({ time: run.startsAt, row: <RunRow key={run.id} run={run} /> })),
    ...summary.matches.map((match) => ({
      time: match.scheduledAt,
      row: <MatchRow key={match.id} match={match} />,
    })),
  ].sort((first, second) => first.time.localeCompare(second.time));
  return entries.length > 0 && <Section title="Up next">{entries.map(({ row }) => row)}</Section>;
}
