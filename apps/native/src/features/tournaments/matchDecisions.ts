import { isMatchPlayer, type MatchDetails, type TournamentDetails } from '@jabstep/shared';
import type { Backend } from '../../lib/backend/types';
import type { IconName } from '../../ui/Icon';

/** A way to close a match without a game. It cannot be undone, so it needs a confirmation. */
export interface MatchDecision {
  label: string;
  icon: IconName;
  consequence: string;
  confirmLabel: string;
  submit: (callAction: Backend['callAction']) => Promise<void>;
}

export function listMatchDecisions(
  { format, role, standings }: TournamentDetails,
  match: MatchDetails,
  viewerId: string,
): MatchDecision[] {
  const { id: matchId, status } = match;
  const decisions: MatchDecision[] = [];
  if (format === 'ladder' && status === 'open' && match.playerAId === viewerId) {
    decisions.push({
      label: 'Withdraw challenge',
      icon: 'undo',
      consequence: 'You both keep your places and are free for another challenge.',
      confirmLabel: 'Yes, withdraw',
      submit: (callAction) => callAction('withdrawLadderChallenge', { matchId }),
    });
  }
  if (role !== 'admin' || (status !== 'open' && status !== 'reported')) return decisions;

  const ratingEffect =
    status === 'reported' ? 'The logged game becomes an ordinary one.' : 'No rating moves.';
  for (const { player } of standings.filter(({ playerId }) => isMatchPlayer(match, playerId))) {
    decisions.push({
      label: `Walkover to ${player.displayName}`,
      icon: 'flag-outline',
      consequence: `${player.displayName} wins the match. ${ratingEffect} This cannot be undone.`,
      confirmLabel: 'Award walkover',
      submit: (callAction) => callAction('awardWalkover', { matchId, winnerId: player.id }),
    });
  }
  decisions.push({
    label: 'Both missed it',
    icon: 'cancel',
    consequence: `Neither player wins the match. ${ratingEffect} This cannot be undone.`,
    confirmLabel: 'Void match',
    submit: (callAction) => callAction('voidMatch', { matchId }),
  });
  return decisions;
}
