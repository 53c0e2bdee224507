import {
  getPerspective,
  REPORT_REASON_LABELS,
  type ConductRecord,
  type ReviewedGame,
  type ReviewedReport,
} from '@jabstep/shared';
import Link from 'next/link';
import { formatDate } from '../../lib/format';
import { getCasePath } from '../../lib/routes';

interface CaseRow {
  path: string;
  summary: string;
  openedAt: string;
  /** `null` while the case is open. */
  outcome: string | null;
}

const REPORT_OUTCOMES = { open: null, actioned: 'Upheld', dismissed: 'Dismissed' };

function createDisputeRow(game: ReviewedGame, playerId: string): CaseRow {
  const { isReporter, ownScore, opponentScore } = getPerspective(game, playerId);
  const score = `${ownScore}–${opponentScore}`;
  const closedOutcome = game.status === 'confirmed' ? 'Game stood' : 'Game cancelled';
  return {
    path: getCasePath('dispute', game.id),
    summary: isReporter
      ? `Logged ${score} vs ${game.opponent.displayName}`
      : `Disputed ${score} vs ${game.reporter.displayName}`,
    openedAt: game.disputedAt ?? game.createdAt,
    outcome: game.status === 'disputed' ? null : closedOutcome,
  };
}

function createReportRow(report: ReviewedReport): CaseRow {
  return {
    path: getCasePath('report', report.id),
    summary: `${REPORT_REASON_LABELS[report.reason]}, from ${report.reporter.displayName}`,
    openedAt: report.createdAt,
    outcome: REPORT_OUTCOMES[report.status],
  };
}

function CaseList({
  title,
  totalCount,
  rows,
}: {
  title: string;
  totalCount: number;
  rows: CaseRow[];
}) {
  return (
    <div>
      <h3 className="label py-2 text-dim">
        {title} · {totalCount > rows.length ? `latest ${rows.length} of ${totalCount}` : totalCount}
      </h3>
      {rows.map(({ path, summary, openedAt, outcome }) => (
        <Link
          key={path}
          href={path}
          className="flex items-center justify-between gap-3 border-t py-2 text-sm transition hover:bg-raised"
        >
          <span className="min-w-0">
            <span className="block wrap-anywhere">{summary}</span>
            <span className="block text-xs text-dim">{formatDate(openedAt)}</span>
          </span>
          <span className={`font-bold whitespace-nowrap ${outcome ? 'text-dim' : 'text-ball'}`}>
            {outcome ?? 'Open'}
          </span>
        </Link>
      ))}
    </div>
  );
}

export function CaseHistory({ record }: { record: ConductRecord }) {
  const disputeRows = record.disputes.map((game) => createDisputeRow(game, record.player.id));
  return (
    <div className="grid gap-x-8 gap-y-1 @xl:grid-cols-2">
      <CaseList title="Disputes" totalCount={record.disputeCount} rows={disputeRows} />
      <CaseList
        title="Reports about them"
        totalCount={record.reportCount}
        rows={record.reports.map(createReportRow)}
      />
    </div>
  );
}
