import { randomUUID } from 'node:crypto';
import {
  activateTournament,
  addMilliseconds,
  createTournamentEntry,
  findTournamentEntry,
  finishTournament,
  getCalendarDate,
  HOUR_MS,
  TOURNAMENT_SIZE,
  type Tournament,
} from '@jabstep/shared';
import type { Handler } from '../api/context';
import { lockGroupAsAdmin } from '../groups/store';
import { Refusal } from '../platform/refusal';
import { assertNoSlurs } from '../platform/slurFilter';
import { runTransaction } from '../platform/transaction';
import { lockActivePlayer } from '../players/store';
import { changeAsAdmin, changeAsMember } from './changes';
import { lockEligiblePlayers, saveTournament, tournaments } from './store';

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;

/** `startsOn` has no time zone, so it is past only once it has ended in all of them. */
function assertNotPast(startsOn: string, now: Date): void {
  if (startsOn < getCalendarDate(addMilliseconds(now, MIN_UTC_OFFSET_MS), 'UTC'))
    throw new Refusal('start_in_past', { field: 'startsOn' });
}

function assertDraft({ status }: Tournament): void {
  if (status !== 'draft') throw new Refusal('tournament_started');
}

export const createTournament: Handler<'createTournament'> = async (details, { viewer, now }) => {
  assertNotPast(details.startsOn, now);
  await assertNoSlurs('name', details.name);
  const id = randomUUID();
  await runTransaction(async (transaction) => {
    await lockGroupAsAdmin(transaction, details.groupId, viewer.id);
    saveTournament(transaction, {
      ...details,
      id,
      status: 'draft',
      entries: [],
      matches: [],
      createdMatchCount: 0,
    });
  });
  return { id };
};

export const updateTournament: Handler<'updateTournament'> = async (
  { tournamentId, ...details },
  context,
) => {
  await assertNoSlurs('name', details.name);
  await changeAsAdmin(tournamentId, context, (tournament) => {
    assertDraft(tournament);
    if (details.startsOn !== tournament.startsOn) assertNotPast(details.startsOn, context.now);
    Object.assign(tournament, details);
  });
};

export const deleteTournament: Handler<'deleteTournament'> = ({ tournamentId }, { viewer }) =>
  runTransaction(async (transaction) => {
    const tournament = await transaction.get(tournaments.doc(tournamentId));
    if (!tournament) return;
    await lockGroupAsAdmin(transaction, tournament.groupId, viewer.id);
    assertDraft(tournament);
    transaction.delete(tournaments.doc(tournamentId));
  });

export const enterTournament: Handler<'enterTournament'> = ({ tournamentId }, context) =>
  changeAsMember(tournamentId, context, async (tournament, transaction) => {
    // The lock keeps an entry from racing the player's departure from the group.
    const player = await lockActivePlayer(transaction, context.viewer.id);
    if (!player.groupIds.includes(tournament.groupId)) throw new Refusal('member_only');
    assertDraft(tournament);
    if (findTournamentEntry(tournament, player.id)) return;
    if (tournament.entries.length >= TOURNAMENT_SIZE.max) throw new Refusal('tournament_full');
    tournament.entries.push(createTournamentEntry(player.id));
  });

export const startTournament: Handler<'startTournament'> = ({ tournamentId }, context) =>
  changeAsAdmin(tournamentId, context, async (tournament, transaction) => {
    assertDraft(tournament);
    const playersById = await lockEligiblePlayers(transaction, tournament);
    tournament.entries = tournament.entries.filter(({ playerId }) => playersById.has(playerId));
    if (tournament.entries.length < TOURNAMENT_SIZE.min) throw new Refusal('too_few_entries');
    activateTournament(tournament, (id) => playersById.get(id)?.rating ?? 0, context.now);
  });

export const endTournament: Handler<'endTournament'> = ({ tournamentId }, context) =>
  changeAsAdmin(tournamentId, context, (tournament) => {
    if (tournament.status === 'draft') throw new Refusal('tournament_not_active');
    finishTournament(tournament);
  });
