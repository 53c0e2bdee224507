import {
  addLadderChallenge,
  createMatchId,
  decideMatch,
  findFreeHoop,
  findLadderRefusal,
  findSlotRefusal,
  getTournamentIdOfMatch,
  isMatchPlayer,
  removeLadderMatches,
  type MatchStatus,
  type Tournament,
  type TournamentMatch,
} from '@jabstep/shared';
import type { Handler } from '../api/context';
import { Refusal } from '../platform/refusal';
import { lockAvailablePair } from '../privacy/lookup';
import { changeAsAdmin, changeAsMember } from './changes';

function getMatch(
  tournament: Tournament,
  matchId: string,
  allowedStatuses: MatchStatus[],
): TournamentMatch {
  const match = tournament.matches.find(({ id }) => id === matchId);
  if (!match || !allowedStatuses.includes(match.status)) throw new Refusal('match_closed');
  return match;
}

export const moveMatch: Handler<'moveMatch'> = ({ matchId, scheduledAt }, context) =>
  changeAsAdmin(getTournamentIdOfMatch(matchId), context, (tournament) => {
    const match = getMatch(tournament, matchId, ['waiting', 'open', 'reported']);
    const start = new Date(scheduledAt);
    const details = { field: 'scheduledAt' };
    if (start < context.now) throw new Refusal('start_in_past', details);
    if (match.lapsesAt && start >= match.lapsesAt) throw new Refusal('slot_after_lapse', details);
    const reason = findSlotRefusal(tournament, match, start);
    if (reason) throw new Refusal(reason, details);
    match.scheduledAt = start;
    match.hoop = findFreeHoop(tournament, match, start);
  });

export const awardWalkover: Handler<'awardWalkover'> = ({ matchId, winnerId }, context) =>
  changeAsAdmin(getTournamentIdOfMatch(matchId), context, (tournament) => {
    const match = getMatch(tournament, matchId, ['open', 'reported']);
    if (!isMatchPlayer(match, winnerId)) throw new Refusal('match_player_mismatch');
    decideMatch(tournament, match, { winnerId, score: null });
  });

export const voidMatch: Handler<'voidMatch'> = ({ matchId }, context) =>
  changeAsAdmin(getTournamentIdOfMatch(matchId), context, (tournament) => {
    const match = getMatch(tournament, matchId, ['open', 'reported']);
    decideMatch(tournament, match, { winnerId: null, score: null });
  });

export const createLadderChallenge: Handler<'createLadderChallenge'> = (
  { tournamentId, playerId },
  context,
) =>
  changeAsMember(tournamentId, context, async (tournament, transaction) => {
    const { viewer, now } = context;
    await lockAvailablePair(transaction, viewer.id, playerId);
    const reason = findLadderRefusal(tournament, viewer.id, playerId);
    if (reason) throw new Refusal(reason);
    addLadderChallenge(tournament, viewer.id, playerId, now);
    return { id: createMatchId(tournamentId, tournament.createdMatchCount) };
  });

export const withdrawLadderChallenge: Handler<'withdrawLadderChallenge'> = ({ matchId }, context) =>
  changeAsMember(getTournamentIdOfMatch(matchId), context, (tournament) => {
    if (tournament.format !== 'ladder') throw new Refusal('ladder_only');
    const match = getMatch(tournament, matchId, ['open']);
    if (match.playerAId !== context.viewer.id) throw new Refusal('challenger_only');
    removeLadderMatches(tournament, [match]);
  });
