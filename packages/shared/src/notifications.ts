export const NOTIFICATION_CATEGORY_LABELS = {
  games: 'Games and results',
  badges: 'Badge level-ups',
  friends: 'Friend requests',
  challenges: 'Challenges',
  runs: 'Runs',
  groups: 'Groups',
  tournaments: 'Tournaments',
  reminder_mail: 'E-mail reminders',
} as const;
export type NotificationCategory = keyof typeof NOTIFICATION_CATEGORY_LABELS;

/** What a notification's `subjectId` identifies, and therefore which screen it opens. */
export type NotificationSubject = 'game' | 'player' | 'run' | 'group' | 'tournament' | 'standing';

interface NotificationTemplate {
  /** `null` for moderation notices, which cannot be muted. */
  category: NotificationCategory | null;
  subject: NotificationSubject;
  /** `{actor}` stands for the name of `actorId`. */
  text: string;
}

export const NOTIFICATION_TEMPLATES = {
  game_logged: { category: 'games', subject: 'game', text: '{actor} logged a game with you.' },
  game_confirmed: { category: 'games', subject: 'game', text: '{actor} confirmed your game.' },
  game_disputed: { category: 'games', subject: 'game', text: '{actor} disputed your game.' },
  game_withdrawn: { category: 'games', subject: 'game', text: '{actor} withdrew a game.' },
  game_expired: { category: 'games', subject: 'game', text: 'Your game with {actor} expired.' },
  badge_level_up: { category: 'badges', subject: 'game', text: 'A badge of yours levelled up.' },
  friend_requested: {
    category: 'friends',
    subject: 'player',
    text: '{actor} wants to be friends.',
  },
  friend_accepted: { category: 'friends', subject: 'player', text: '{actor} is now your friend.' },
  challenge_received: { category: 'challenges', subject: 'run', text: '{actor} challenged you.' },
  challenge_accepted: {
    category: 'challenges',
    subject: 'run',
    text: '{actor} accepted your challenge.',
  },
  challenge_declined: {
    category: 'challenges',
    subject: 'run',
    text: '{actor} declined your challenge.',
  },
  challenge_cancelled: {
    category: 'challenges',
    subject: 'run',
    text: '{actor} called off the challenge.',
  },
  run_updated: { category: 'runs', subject: 'run', text: '{actor} changed a run you joined.' },
  run_cancelled: { category: 'runs', subject: 'run', text: 'A run you joined was cancelled.' },
  group_promoted: { category: 'groups', subject: 'group', text: 'You are now a group admin.' },
  group_removed: { category: 'groups', subject: 'group', text: 'You were removed from a group.' },
  tournament_started: {
    category: 'tournaments',
    subject: 'tournament',
    text: 'Your tournament has started.',
  },
  tournament_finished: {
    category: 'tournaments',
    subject: 'tournament',
    text: 'Your tournament has finished.',
  },
  match_ready: {
    category: 'tournaments',
    subject: 'tournament',
    text: 'Your next match is against {actor}.',
  },
  match_moved: {
    category: 'tournaments',
    subject: 'tournament',
    text: 'Your match has a new time.',
  },
  match_walkover: {
    category: 'tournaments',
    subject: 'tournament',
    text: 'Your match was closed without a game.',
  },
  ladder_challenged: {
    category: 'tournaments',
    subject: 'tournament',
    text: '{actor} challenged you on the ladder.',
  },
  dispute_confirmed: {
    category: null,
    subject: 'game',
    text: 'A moderator confirmed your disputed game with {actor}.',
  },
  dispute_cancelled: {
    category: null,
    subject: 'game',
    text: 'A moderator cancelled your disputed game with {actor}.',
  },
  rating_reversed: {
    category: null,
    subject: 'game',
    text: 'A moderator reversed the rating change from a game with {actor}.',
  },
  report_actioned: {
    category: null,
    subject: 'standing',
    text: 'A moderator acted on your report. Thank you.',
  },
  report_dismissed: {
    category: null,
    subject: 'standing',
    text: 'A moderator reviewed your report and took no action.',
  },
  report_upheld: {
    category: null,
    subject: 'standing',
    text: 'A report about you was upheld. It cost you credibility.',
  },
  hold_placed: {
    category: null,
    subject: 'standing',
    text: 'Your credibility fell below 20, so logging games is on hold.',
  },
  hold_lifted: {
    category: null,
    subject: 'standing',
    text: 'Your hold was lifted. You can log games again.',
  },
  profile_reset: {
    category: null,
    subject: 'standing',
    text: 'A moderator reset your name or photo.',
  },
  account_reinstated: { category: null, subject: 'standing', text: 'Your account was reinstated.' },
} as const satisfies Record<string, NotificationTemplate>;
export type NotificationKind = keyof typeof NOTIFICATION_TEMPLATES;

/** The `players/{uid}/notifications/{id}` document. */
export interface NotificationRecord {
  id: string;
  kind: NotificationKind;
  actorId: string | null;
  subjectId: string;
  createdAt: Date;
  expiresAt: Date;
}

/** The `preferences/{uid}` document, which its owner writes. */
export interface Preferences {
  id: string;
  mutedCategories: NotificationCategory[];
}

export function formatNotification(kind: NotificationKind, actorName = 'A player'): string {
  // A replacer function keeps `$` patterns in `actorName` literal.
  return NOTIFICATION_TEMPLATES[kind].text.replace('{actor}', () => actorName);
}
