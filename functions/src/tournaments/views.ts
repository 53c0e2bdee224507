import {
  findLadderRefusal,
  getMatchOpponentId,
  isMatchPlayer,
  rankTournamentEntries,
  removeLapsedChallenges,
  serializeDates,
  type PlayerCard,
  type Tournament,
  type TournamentMatch,
  type TournamentSummary,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { Handler } from '../api/context';
import { canSeeGroup, groups, readRole, readVisibleGroup } from '../groups/store';
import { readDocument, readDocumentsById } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { loadPlayerCards } from '../privacy/lookup';
import { blockLists, type Viewer } from '../privacy/viewer';
import { tournaments, type StoredTournament } from './store';

const TOURNAMENT_PAGE_SIZE = 20;
const SUMMARY_FIELDS = ['name', 'format', 'status', 'startsOn', 'playerIds', 'championId'] as const;

type SummaryFields = Pick<StoredTournament, 'id' | (typeof SUMMARY_FIELDS)[number]>;

function summarizeTournament(
  tournament: SummaryFields,
  getCard: (playerId: string) => PlayerCard,
): TournamentSummary {
  return {
    ...pick(tournament, ['id', 'name', 'format', 'status', 'startsOn']),
    playerCount: tournament.playerIds.length,
    champion: tournament.championId ? getCard(tournament.championId) : null,
  };
}

/** Returns the open matches between blocked players: all for an admin, else the viewer's own. */
async function readUnplayableMatches(
  viewer: Viewer,
  tournament: Tournament,
  isAdmin: boolean,
): Promise<TournamentMatch[]> {
  const openMatches = tournament.matches.filter(({ status }) => status === 'open');
  if (!isAdmin) {
    return openMatches.filter((match) => {
      const opponentId = getMatchOpponentId(match, viewer.id);
      return isMatchPlayer(match, viewer.id) && opponentId && viewer.blockedIds.has(opponentId);
    });
  }
  // Block lists are symmetric, so the list of one player per match is enough.
  const blockListsById = await readDocumentsById(
    blockLists,
    openMatches.map(({ playerAId }) => playerAId),
  );
  return openMatches.filter(
    ({ playerAId, playerBId }) =>
      playerAId && playerBId && blockListsById.get(playerAId)?.playerIds.includes(playerBId),
  );
}

export const getTournament: Handler<'getTournament'> = async (
  { tournamentId },
  { viewer, now },
) => {
  const tournament = await readDocument(tournaments.doc(tournamentId));
  const group = tournament && (await readDocument(groups.doc(tournament.groupId)));
  if (!group || !canSeeGroup(viewer, group)) throw new Refusal('tournament_not_found');
  removeLapsedChallenges(tournament, now);

  const [role, getCard] = await Promise.all([
    readRole(group.id, viewer.id),
    loadPlayerCards(viewer, tournament.playerIds),
  ]);
  const unplayableMatches = await readUnplayableMatches(viewer, tournament, role === 'admin');
  return {
    ...summarizeTournament(tournament, getCard),
    ...pick(tournament, ['groupId', 'startTime', 'timeZone', 'matchMinutes', 'hoopCount']),
    groupName: group.name,
    role,
    matches: tournament.matches.map((match) => ({
      ...serializeDates(match),
      gameId: isMatchPlayer(match, viewer.id) ? match.gameId : null,
      isUnplayable: unplayableMatches.includes(match),
    })),
    standings: rankTournamentEntries(tournament).map((entry) => {
      const player = getCard(entry.playerId);
      const canChallenge =
        player.isAvailable && findLadderRefusal(tournament, viewer.id, player.id) === null;
      return { ...entry, id: player.id, player, canChallenge };
    }),
  };
};

export const listTournaments: Handler<'listTournaments'> = async (
  { groupId, cursor },
  { viewer },
) => {
  await readVisibleGroup(viewer, groupId);
  // The projection leaves out the matches, which are most of each document.
  const query = tournaments.where('groupId', '==', groupId).select(...SUMMARY_FIELDS);
  const { items, nextCursor } = await readPage(query as Query<SummaryFields>, {
    orderBy: 'startsOn',
    direction: 'desc',
    pageSize: TOURNAMENT_PAGE_SIZE,
    cursor,
  });
  const getCard = await loadPlayerCards(
    viewer,
    items.map(({ championId }) => championId),
  );
  return { tournaments: items.map((item) => summarizeTournament(item, getCard)), nextCursor };
};
