import {
  CREDIBILITY_HOLD_THRESHOLD,
  DISPUTE_PENALTY,
  REPORT_PENALTY,
  type CaseEvidence,
  type ConductRecord,
  type PlayerSummary,
  type ReviewedGame,
} from '@jabstep/shared';
import { callAction } from '../../lib/actions';

export interface Verdict {
  label: string;
  consequence: string;
  submit: (note: string) => Promise<void>;
}

function listDisputeVerdicts({ id: gameId, reporter, opponent }: ReviewedGame): Verdict[] {
  return [
    {
      label: 'Confirm the game',
      consequence: `It counts. ${opponent.displayName} loses ${DISPUTE_PENALTY} credibility.`,
      submit: (note) => callAction('resolveDispute', { gameId, outcome: 'confirmed', note }),
    },
    {
      label: 'Cancel the game',
      consequence: `It does not count. ${reporter.displayName} loses ${DISPUTE_PENALTY} credibility.`,
      submit: (note) => callAction('resolveDispute', { gameId, outcome: 'cancelled', note }),
    },
    {
      label: 'Cancel, no fault',
      consequence: 'It does not count, and nobody loses credibility.',
      submit: (note) =>
        callAction('resolveDispute', { gameId, outcome: 'cancelled', isNoFault: true, note }),
    },
  ];
}

function listReportVerdicts(
  { report, isPenalized }: Extract<CaseEvidence, { kind: 'report' }>,
  { player: accused, reports, reportCount }: ConductRecord,
): Verdict[] {
  const reportId = report.id;
  const penalty = `${accused.displayName} loses ${REPORT_PENALTY} credibility`;
  const upheld: Verdict = {
    label: 'Uphold the report',
    consequence: report.message ? `${penalty}, and the message is removed.` : `${penalty}.`,
    submit: (note) => callAction('resolveReport', { reportId, outcome: 'upheld', note }),
  };
  const duplicate: Verdict = {
    label: 'Uphold as a repeat',
    consequence: 'For an incident that already cost them credibility. No further penalty.',
    submit: (note) => callAction('resolveReport', { reportId, outcome: 'duplicate', note }),
  };
  const dismissed: Verdict = {
    label: 'Dismiss the report',
    consequence: `Nobody loses credibility, and ${accused.displayName} is not told.`,
    submit: (note) => callAction('resolveReport', { reportId, outcome: 'dismissed', note }),
  };
  if (isPenalized) return [duplicate, dismissed];
  // `reports` holds only the latest ones, so an upheld report can be among the rest.
  const mayBeDuplicate =
    reportCount > reports.length || reports.some(({ status }) => status === 'actioned');
  return mayBeDuplicate ? [upheld, duplicate, dismissed] : [upheld, dismissed];
}

function listHoldVerdicts({ id: playerId }: PlayerSummary): Verdict[] {
  return [
    {
      label: 'Lift the hold',
      consequence: `They can log games again. Another penalty below ${CREDIBILITY_HOLD_THRESHOLD} restores the hold.`,
      submit: (note) => callAction('liftHold', { playerId, note }),
    },
    {
      label: 'Suspend the player',
      consequence: 'They cannot play or be found until a moderator reinstates them.',
      submit: (note) => callAction('suspendPlayer', { playerId, note }),
    },
  ];
}

function listSignalVerdicts(signalId: string, accused: PlayerSummary): Verdict[] {
  const closed: Verdict = {
    label: 'Close the signal',
    consequence: `Nothing else changes, and ${accused.displayName} is not told.`,
    submit: (note) => callAction('closeSignal', { signalId, note }),
  };
  const suspended: Verdict = {
    label: 'Suspend and close',
    consequence: `${accused.displayName} cannot play or be found until a moderator reinstates them.`,
    async submit(note) {
      await callAction('suspendPlayer', { playerId: accused.id, note });
      await closed.submit(note);
    },
  };
  return accused.status === 'active' ? [closed, suspended] : [closed];
}

export function listVerdicts(evidence: CaseEvidence, accused: ConductRecord): Verdict[] {
  switch (evidence.kind) {
    case 'dispute':
      return listDisputeVerdicts(evidence.game);
    case 'report':
      return listReportVerdicts(evidence, accused);
    case 'hold':
      return listHoldVerdicts(accused.player);
    case 'signal':
      return listSignalVerdicts(evidence.signal.id, accused.player);
  }
}
