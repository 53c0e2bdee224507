export const POSITION_LABELS = {
  PG: 'Point guard',
  SG: 'Shooting guard',
  SF: 'Small forward',
  PF: 'Power forward',
  C: 'Center',
} as const;
export type Position = keyof typeof POSITION_LABELS;

export const PLAYSTYLE_LABELS = {
  slasher: 'Slasher',
  shooter: 'Shooter',
  playmaker: 'Playmaker',
  defender: 'Defender',
  post_scorer: 'Post Scorer',
  two_way: 'Two-Way',
} as const;
export type Playstyle = keyof typeof PLAYSTYLE_LABELS;

export const AUDIENCE_LABELS = {
  everyone: 'Everyone',
  friends: 'Friends',
  only_me: 'Only me',
} as const;
export type Audience = keyof typeof AUDIENCE_LABELS;

export const PLACEHOLDER_NAMES = {
  deleted: 'Former player',
  unavailable: 'Unavailable player',
  private: 'Private player',
} as const;

export const MAX_FRIENDS = 500;
export const MAX_BLOCKS = 1000;
export const MAX_AVATAR_BYTES = 2_000_000;

export interface RatingPoint {
  rating: number;
  at: Date;
}

/** The `ratingHistories/{uid}` document. Points are in chronological order. */
export interface RatingHistory {
  id: string;
  points: RatingPoint[];
}

/** The `players/{uid}` document. Only its owner and the server can read it. */
export interface Player {
  id: string;
  authSubject: string;
  displayName: string;
  avatarUrl: string | null;
  position: Position;
  playstyle: Playstyle;
  homeCity: string;
  rating: number;
  credibility: number;
  wins: number;
  losses: number;
  /** Positive for consecutive wins, negative for consecutive losses. */
  currentStreak: number;
  longestStreak: number;
  ratedGameCount: number;

  ledgerEntryCount: number;
  lastLat: number | null;
  lastLng: number | null;
  gridCellId: string | null;
  locationUpdatedAt: Date | null;
  profileVis: Audience;
  locationVis: Audience;
  historyVis: Audience;
  faceUnlock: boolean;
  acceptsChallenges: boolean;
  friendIds: string[];
  groupIds: string[];
  status: 'active' | 'suspended' | 'deleted';
  suspensionReason: string | null;
  /** When the credibility hold started, or `null` if the player may log games. */
  heldAt: Date | null;
  termsAcceptedAt: Date | null;
  lastActiveAt: Date;
  createdAt: Date;

  // Derived from the fields above, for queries.
  searchPrefixes: string[];
  searchKey: string;
  cityKey: string;
  isRanked: boolean;
  isCityRanked: boolean;
}

export type PlayerProfile = Pick<
  Player,
  'position' | 'playstyle' | 'rating' | 'credibility' | 'ratedGameCount' | 'homeCity'
>;

export type PlayerRecord = Pick<Player, 'wins' | 'losses' | 'currentStreak' | 'longestStreak'>;

/** A player as one viewer may see them. */
export interface PlayerCard {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  /** `false` if the player is deleted, suspended, or blocked in either direction. */
  isAvailable: boolean;
  /** `null` if the profile is hidden from the viewer. */
  profile: PlayerProfile | null;
}

export type VisiblePlayerCard = PlayerCard & { profile: PlayerProfile };

export function formatStreak(streak: number): string {
  if (streak === 0) return '–';
  return streak > 0 ? `W${streak}` : `L${-streak}`;
}
