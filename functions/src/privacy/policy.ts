import {
  PLACEHOLDER_NAMES,
  type Audience,
  type Player,
  type PlayerCard,
  type VisiblePlayerCard,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import type { Viewer } from './viewer';

export function isAvailable(viewer: Viewer, target: Player): boolean {
  return target.status === 'active' && !viewer.blockedIds.has(target.id);
}

function isInAudience(viewer: Viewer, target: Player, audience: Audience): boolean {
  if (viewer.id === target.id || audience === 'everyone') return true;
  return audience === 'friends' && target.friendIds.includes(viewer.id);
}

export function canSeeProfile(viewer: Viewer, target: Player): boolean {
  return isAvailable(viewer, target) && isInAudience(viewer, target, target.profileVis);
}

export function canSeeHistory(viewer: Viewer, target: Player): boolean {
  return canSeeProfile(viewer, target) && isInAudience(viewer, target, target.historyVis);
}

/** Also governs courts, because a court reveals where `target` plays. */
export function canSeeLocation(viewer: Viewer, target: Player): boolean {
  return canSeeProfile(viewer, target) && isInAudience(viewer, target, target.locationVis);
}

/** Whether `target` appears in lists of a home city's players, which show no position. */
export function isListedInHomeCity(viewer: Viewer, target: Player): boolean {
  return canSeeProfile(viewer, target) && target.locationVis !== 'only_me';
}

/** `target` must have passed `canSeeProfile`. */
export function createVisibleCard(target: Player): VisiblePlayerCard {
  return {
    ...pick(target, ['id', 'displayName', 'avatarUrl']),
    isAvailable: true,
    profile: pick(target, [
      'position',
      'playstyle',
      'homeCity',
      'rating',
      'credibility',
      'ratedGameCount',
    ]),
  };
}

/** A block, a suspension and an unknown `playerId` all produce the same card. */
export function createPlayerCard(
  viewer: Viewer,
  playerId: string,
  target: Player | undefined,
): PlayerCard {
  if (!target || !isAvailable(viewer, target)) {
    const displayName =
      target?.status === 'deleted' ? PLACEHOLDER_NAMES.deleted : PLACEHOLDER_NAMES.unavailable;
    return { id: playerId, displayName, avatarUrl: null, isAvailable: false, profile: null };
  }
  const card = createVisibleCard(target);
  return canSeeProfile(viewer, target) ? card : { ...card, profile: null };
}
