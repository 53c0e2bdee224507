import { isMatchPlayer } from '@jabstep/shared';
import { createGroup, createPlayers, logGame } from './actions';

export const TOURNAMENT_DETAILS = {
  name: 'Test Cup',
  format: 'bracket',
  startsOn: `${new Date().getFullYear() + 1}-06-11`,
  timeZone: 'America/New_York',
};

/** The first player is the group's admin. Equal ratings make `players` the seed order. */
export async function createDraft(format, playerCount, groupOptions = {}) {
  const players = await createPlayers(playerCount);
  const [admin, ...members] = players;
  const groupId = await createGroup(admin, members, groupOptions);
  const { id: tournamentId } = await admin.call('createTournament', {
    ...TOURNAMENT_DETAILS,
    groupId,
    format,
  });
  for (const player of players) await player.call('enterTournament', { tournamentId });

  function readTournament(viewer = admin, now = undefined) {
    return viewer.call('getTournament', { tournamentId }, now);
  }

  /** Reads the latest match between two players, as the first of them sees it. */
  async function readMatch(viewer, opponent) {
    const { matches } = await readTournament(viewer);
    return matches.findLast((match) =>
      [viewer, opponent].every(({ id }) => isMatchPlayer(match, id)),
    );
  }

  async function logMatchGame(winner, loser) {
    return logGame(winner, loser, { tournamentMatchId: (await readMatch(winner, loser)).id });
  }

  async function playMatch(winner, loser) {
    await loser.call('confirmGame', { gameId: await logMatchGame(winner, loser) });
  }

  return {
    players,
    admin,
    groupId,
    tournamentId,
    readTournament,
    readMatch,
    logMatchGame,
    playMatch,
  };
}

export async function createStartedTournament(format, playerCount, groupOptions = {}) {
  const draft = await createDraft(format, playerCount, groupOptions);
  await draft.admin.call('startTournament', { tournamentId: draft.tournamentId });
  return draft;
}
