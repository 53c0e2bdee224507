import { object } from 'yup';
import { declareResult, type ActionDefinitions, type PageInfo } from '../contract/definition';
import {
  createEnumField,
  cursorField,
  emptyInputSchema,
  idField,
  optionalIdField,
} from '../contract/fields';
import type { VisiblePlayerCard } from '../players/model';
import type { RunSummary } from '../runs/model';
import type { UpcomingMatch } from '../tournaments';

export const RATED_GAMES_TO_RANK = 5;
/** The size limit of the friends, group and court rankings. */
export const MAX_SCOPED_RANKING_SIZE = 100;

const RANKING_SCOPES = ['city', 'friends', 'group', 'court'] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

export interface Matchup extends VisiblePlayerCard {
  winChance: number;
  /** `null` if the player is suggested for sharing the viewer's home city. */
  distanceKm: number | null;
}

export interface RankedPlayer extends VisiblePlayerCard {
  /** Equal ratings share a rank. */
  rank: number;
}

export interface RankingPage extends PageInfo {
  players: RankedPlayer[];
  /** The viewer's position, on the first page, if they are ranked in this scope. */
  ownPosition: { rank: number; pointsToNextRank: number | null } | null;
}

export interface HomeSummary {
  cityRank: number | null;
  runs: RunSummary[];
  matches: UpcomingMatch[];
  matchups: Matchup[];
}

export const matchmakingActions = {
  getHome: {
    access: 'player',
    rateLimit: 'read',
    input: emptyInputSchema,
    result: declareResult<HomeSummary>(),
  },
  /** What Log Game shows once an opponent is picked. `winChance` is `null` for a hidden profile. */
  previewGame: {
    access: 'player',
    rateLimit: 'read',
    input: object({ opponentId: idField }),
    result: declareResult<{ winChance: number | null; matches: UpcomingMatch[] }>(),
  },
  listMatchups: {
    access: 'player',
    rateLimit: 'read',
    input: emptyInputSchema,
    result: declareResult<{ players: Matchup[] }>(),
  },
  getRankings: {
    access: 'player',
    rateLimit: 'read',
    input: object({
      scope: createEnumField(RANKING_SCOPES, 'Pick a ranking.'),
      scopeId: optionalIdField,
      cursor: cursorField,
    }),
    result: declareResult<RankingPage>(),
  },
} satisfies ActionDefinitions;
