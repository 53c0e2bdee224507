import { GAME_STATUS_LABELS, type ReviewedGame } from '@jabstep/shared';
import { formatDateTime } from '../../lib/format';
import { PlayerLink } from '../../ui/PlayerLink';

export function Scoreboard({ game }: { game: ReviewedGame }) {
  const isReporterWin = game.winnerId === game.reporterId;
  return (
    <div className="py-2 text-center">
      <div className="grid items-center gap-x-6 text-lg sm:grid-cols-[1fr_auto_1fr]">
        <div className="sm:text-right">
          <PlayerLink player={game.reporter} />
        </div>
        <p className="font-score text-6xl">
          <span className={isReporterWin ? 'text-win' : undefined}>{game.reporterScore}</span>
          <span className="px-2 text-dim">–</span>
          <span className={isReporterWin ? undefined : 'text-win'}>{game.opponentScore}</span>
        </p>
        <div className="sm:text-left">
          <PlayerLink player={game.opponent} />
        </div>
      </div>
      <p className="mt-2 text-sm text-dim">
        {GAME_STATUS_LABELS[game.status]} · Logged by <bdi>{game.reporter.displayName}</bdi> ·
        Played {formatDateTime(game.playedAt)}
      </p>
    </div>
  );
}
