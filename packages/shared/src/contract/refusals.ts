/** User-facing text for each `details.reason` that the server can return. */
export const REFUSAL_MESSAGES = {
  unauthenticated: 'Your sign-in has expired. Sign in again to continue.',
  unknown_action: 'Update Jabstep to do that.',
  invalid_input: 'Something in that request is not valid.',
  input_too_large: 'That is too large to send.',
  rate_limited: 'You are doing that too often. Try again later.',
  player_required: 'Create your player first.',
  suspended: 'Your account is suspended.',
  moderator_required: 'Only moderators can do that.',
  recent_sign_in_required: 'Confirm your sign-in again to do that.',
  offensive_text: 'That includes language we do not allow. Please reword it.',

  player_exists: 'This account already has a player.',
  name_taken: 'That name is taken. Try another.',
  avatar_invalid: 'That file is not a photo we can read. Use a JPEG, PNG or WebP.',
  player_unavailable: 'That player is not available.',
  self_target: 'That is you. Pick another player.',
  location_hidden: 'Choose who can see your location first.',
  friend_request_missing: 'That friend request is no longer there.',
  friend_limit: 'One of you has reached the limit of 500 friends.',
  block_limit: 'You have reached the limit of 1,000 blocked players.',

  credibility_hold:
    'Your credibility fell below 20. A moderator has to review it before you log more games.',
  game_not_found: 'We could not find that game.',
  game_not_pending: 'That game is no longer waiting for an answer.',
  game_expired: 'That game expired after 72 hours.',
  opponent_only: 'Only your opponent can answer a game you logged.',
  reporter_only: 'Only the player who logged a game can withdraw it.',
  games_differ: 'Those are not the same game.',

  court_not_found: 'That court is no longer listed.',
  run_not_found: 'That run is not available.',
  run_closed: 'That run is over or was cancelled.',
  run_full: 'That run is full.',
  rating_too_low: 'Your rating is below the minimum for this run.',
  start_in_past: 'Pick a start in the future.',
  start_too_distant: 'Pick a start within the next year.',
  capacity_below_headcount: 'More players than that have already joined.',
  host_only: 'Only the host can do that.',
  host_cannot_leave: 'You are hosting. Cancel the run instead.',
  challenges_off: 'That player is not taking challenges.',
  challenge_exists: 'You two already have a challenge waiting for an answer.',
  challenge_closed: 'That challenge is no longer open.',

  group_not_found: 'That group is not available.',
  group_full: 'That group has reached 500 members.',
  group_limit: 'You can be in up to 30 groups.',
  invite_invalid: 'That invite code is wrong, expired or revoked.',
  banned: 'You cannot join this group.',
  member_only: 'Join the group to do that.',
  member_not_found: 'That player is not in the group.',
  admin_only: 'Only a group admin can do that.',
  last_admin: 'Promote another admin first.',
  message_not_found: 'That message is no longer there.',

  tournament_not_found: 'That tournament is not available.',
  tournament_started: 'That tournament has already started.',
  tournament_not_active: 'That tournament is not running.',
  tournament_full: 'That tournament already has 32 players.',
  too_few_entries: 'A tournament needs at least 2 players.',
  not_entered: 'That player is not in this tournament.',
  ladder_only: 'That only applies to a ladder.',
  ladder_out_of_reach: 'You can challenge players up to 3 places above you.',
  ladder_busy: 'One of you already has an open challenge.',
  challenger_only: 'Only the player who made a challenge can withdraw it.',
  match_closed: 'That match is not open.',
  match_player_mismatch: 'That match is between other players.',
  slot_conflict: 'A player already has a match at that time.',
  slot_order: 'A match has to come after the matches that feed it, and before the one it feeds.',
  slot_after_lapse: 'That challenge lapses before then. Pick an earlier time.',

  case_closed: 'This case has already been decided.',
  case_not_found: 'That case does not exist.',
  conflict_of_interest: 'You are part of this case. Another moderator has to decide it.',
  game_not_reversible: 'Only a confirmed, rated game can be reversed.',
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

export interface RefusalDetails {
  reason: RefusalReason;
  /** The input field at fault, if there is one. */
  field?: string;
  /** Replaces the default text of `reason`. */
  message?: string;
}

/** Only `details.reason` distinguishes a refusal from a network failure or a server crash. */
export function getRefusal(error: unknown): RefusalDetails | null {
  const details = (error as { details?: Partial<RefusalDetails> } | null)?.details;
  return details?.reason ? { ...details, reason: details.reason } : null;
}

const TEMPORARY_REASONS: RefusalReason[] = ['rate_limited', 'unauthenticated'];

/** Whether `error` is a refusal that waiting or signing in again would not change. */
export function isFinalRefusal(error: unknown): boolean {
  const refusal = getRefusal(error);
  return refusal !== null && !TEMPORARY_REASONS.includes(refusal.reason);
}
