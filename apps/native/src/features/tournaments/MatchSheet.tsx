import {
  emptyInputSchema,
  isMatchDecided,
  matchTimeSchema,
  type MatchDetails,
  type TournamentDetails,
} from '@jabstep/shared';
import { useState } from 'react';
import { useActionCaller } from '../../lib/data/actions';
import { formatDate, formatDateTime, getDeviceTimeZone, joinDetails } from '../../lib/format';
import { useForm } from '../../lib/forms';
import { useSession } from '../../lib/session';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { listMatchDecisions, type MatchDecision } from './matchDecisions';
import { MatchGameButton } from './MatchGameButton';
import { MatchSideLines } from './MatchSideLines';
import { getMatchSides } from './matchSides';
import { describeHoop, describeMatchStatus, describeRound } from './tournamentText';

interface MatchSheetProps {
  tournament: TournamentDetails;
  match: MatchDetails;
  onClose: () => void;
}

function MoveMatchForm({ tournament, match, onClose }: MatchSheetProps) {
  const callAction = useActionCaller();
  const form = useForm({
    schema: matchTimeSchema,
    initialValues: { scheduledAt: match.scheduledAt },
    async onSubmit({ scheduledAt }) {
      await callAction('moveMatch', { matchId: match.id, scheduledAt });
      onClose();
    },
  });
  return (
    <>
      <DateTimeField label="New start" {...form.fields.scheduledAt} />
      {tournament.timeZone !== getDeviceTimeZone() && (
        <Notice
          message={`At the tournament that is ${formatDateTime(form.values.scheduledAt, tournament.timeZone)}.`}
        />
      )}
      <SubmitButton form={form} label="Save time" />
    </>
  );
}

function DecisionForm({ decision, onClose }: { decision: MatchDecision; onClose: () => void }) {
  const callAction = useActionCaller();
  const form = useForm({
    schema: emptyInputSchema,
    initialValues: {},
    async onSubmit() {
      await decision.submit(callAction);
      onClose();
    },
  });
  return (
    <>
      <Text color="dim">{decision.consequence}</Text>
      <SubmitButton form={form} label={decision.confirmLabel} variant="danger" />
    </>
  );
}

/** The forms replace the options within the sheet, because iOS shows one modal at a time. */
function MatchOptions(props: MatchSheetProps) {
  const { tournament, match, onClose } = props;
  const { uid } = useSession();
  const [selection, setSelection] = useState<MatchDecision | 'move' | null>(null);
  if (selection) {
    return (
      <>
        {selection === 'move' ? (
          <MoveMatchForm {...props} />
        ) : (
          <DecisionForm decision={selection} onClose={onClose} />
        )}
        <Button label="Cancel" variant="outline" size="small" onPress={() => setSelection(null)} />
      </>
    );
  }
  return (
    <>
      <Column>
        {tournament.role === 'admin' && !isMatchDecided(match) && (
          <ListRow icon="clock-outline" title="Move match" onPress={() => setSelection('move')} />
        )}
        {listMatchDecisions(tournament, match, uid).map((decision, index) => (
          <ListRow
            key={index}
            icon={decision.icon}
            title={decision.label}
            onPress={() => setSelection(decision)}
          />
        ))}
      </Column>
      <MatchGameButton tournament={tournament} match={match} onNavigate={onClose} />
    </>
  );
}

export function MatchSheet(props: MatchSheetProps) {
  const { tournament, match, onClose } = props;
  const { timeZone } = tournament;
  const { uid } = useSession();
  return (
    <BottomSheet title={describeRound(tournament, match.round)} onClose={onClose}>
      <Panel>
        <Text variant="caption" color="dim">
          {joinDetails(
            formatDateTime(match.scheduledAt, timeZone),
            describeMatchStatus(match) ?? describeHoop(match),
          )}
        </Text>
        <MatchSideLines sides={getMatchSides(tournament, match, uid)} />
      </Panel>
      {match.status === 'reported' && (
        <Notice message="A game is logged. The match closes once it is confirmed, and waits while it is disputed." />
      )}
      {match.status === 'open' && match.lapsesAt && (
        <Notice
          message={`This challenge lapses on ${formatDate(match.lapsesAt, timeZone)} unless a game is logged.`}
        />
      )}
      <MatchOptions {...props} />
    </BottomSheet>
  );
}
