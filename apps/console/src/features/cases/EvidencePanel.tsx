import {
  CREDIBILITY_HOLD_THRESHOLD,
  formatSignedNumber,
  REPORT_REASON_LABELS,
  SIGNAL_LABELS,
  type CaseEvidence,
  type CaseKind,
} from '@jabstep/shared';
import { formatDate, formatDateTime } from '../../lib/format';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Table } from '../../ui/Table';
import { Tag } from '../../ui/Tag';
import { Scoreboard } from '../games/Scoreboard';

type EvidenceProps<Kind extends CaseKind> = Extract<CaseEvidence, { kind: Kind }>;

function DisputeEvidence({ game }: EvidenceProps<'dispute'>) {
  return (
    <Panel title="The game as logged">
      <Scoreboard game={game} />
      <Notice title={`${game.opponent.displayName} says`} color="ball">
        {game.disputeReason}
      </Notice>
    </Panel>
  );
}

function ReportEvidence({ report, game }: EvidenceProps<'report'>) {
  return (
    <Panel
      title={`Reported ${formatDateTime(report.createdAt)}`}
      accessory={<Tag color="ball">{REPORT_REASON_LABELS[report.reason]}</Tag>}
    >
      {game && <Scoreboard game={game} />}
      {report.message && (
        <Notice title="The message as it stood" color="ball">
          {report.message.text ?? 'Erased when the case closed.'}
        </Notice>
      )}
      {report.note ? (
        <Notice title={`${report.reporter.displayName} says`}>{report.note}</Notice>
      ) : (
        <p className="text-dim">The report has no note.</p>
      )}
    </Panel>
  );
}

function HoldEvidence({ player, penalties }: EvidenceProps<'hold'>) {
  return (
    <Panel title="Latest penalties">
      {player.heldAt && (
        <Notice color="ball">
          Held since {formatDateTime(player.heldAt)}, when a penalty left their credibility below{' '}
          {CREDIBILITY_HOLD_THRESHOLD}.
        </Notice>
      )}
      <Table headers={['Date', 'Cause', 'Credibility']}>
        {penalties.map(({ id, createdAt, reportReason, credibilityDelta }) => (
          <tr key={id}>
            <td className="text-dim">{formatDate(createdAt)}</td>
            <td>
              {reportReason
                ? `Report upheld: ${REPORT_REASON_LABELS[reportReason]}`
                : 'Dispute lost'}
            </td>
            <td className="font-bold text-down">{formatSignedNumber(credibilityDelta)}</td>
          </tr>
        ))}
      </Table>
    </Panel>
  );
}

function SignalEvidence({ signal }: EvidenceProps<'signal'>) {
  return (
    <Panel
      title={`Raised ${formatDateTime(signal.createdAt)}`}
      accessory={<Tag color="ball">{SIGNAL_LABELS[signal.kind]}</Tag>}
    >
      <p className="text-xl font-bold">{signal.evidence}</p>
      <p className="text-dim">
        A signal is not proof. If the games below were not real, reverse them before you close it.
      </p>
    </Panel>
  );
}

export function EvidencePanel({ evidence }: { evidence: CaseEvidence }) {
  switch (evidence.kind) {
    case 'dispute':
      return <DisputeEvidence {...evidence} />;
    case 'report':
      return <ReportEvidence {...evidence} />;
    case 'hold':
      return <HoldEvidence {...evidence} />;
    case 'signal':
      return <SignalEvidence {...evidence} />;
  }
}
