import {
  getMatchOpponentId,
  getMatchPlayerIds,
  getRemainingPlayerIds,
  isMatchDecided,
  type NotificationKind,
  type Tournament,
  type TournamentMatch,
} from '@jabstep/shared';
import { keyBy, uniqBy } from 'es-toolkit';
import { addNotification, addNotifications, preferences } from '../notifications/store';
import { getCollection } from '../platform/firestore';
import { runTransaction, type Transaction } from '../platform/transaction';
import { lockEligiblePlayers, tournaments } from './store';

/**
 * Keyed by the id of a finished tournament whose players have not been told. Telling them reads
 * two documents per player, which the confirmation of the last game must not wait for.
 */
export const pendingAnnouncements = getCollection<{ id: string }>('tournamentAnnouncements');

export interface ChangeContext {
  now: Date;
  /** The player who made the change, who is not notified of it. */
  callerId?: string;
}

function getMatchNotificationKind(
  previous: TournamentMatch | undefined,
  current: TournamentMatch | undefined,
): NotificationKind | null {
  if (!previous) return 'ladder_challenged';
  if (isMatchDecided(previous)) return null;
  if (!current || current.status === 'walkover' || current.status === 'void')
    return 'match_walkover';
  if (previous.status === 'waiting' && current.status === 'open') return 'match_ready';
  return previous.scheduledAt.getTime() === current.scheduledAt.getTime() ? null : 'match_moved';
}

/** Returns at most one notification per recipient and kind. */
function listMatchNotifications(previous: Tournament, current: Tournament) {
  const previousById = keyBy(previous.matches, ({ id }) => id);
  const currentById = keyBy(current.matches, ({ id }) => id);
  const notifications = Object.values({ ...previousById, ...currentById }).flatMap((match) => {
    const kind = getMatchNotificationKind(previousById[match.id], currentById[match.id]);
    if (!kind) return [];
    return getMatchPlayerIds(match).map((recipientId) => ({
      recipientId,
      kind,
      actorId: getMatchOpponentId(match, recipientId) ?? undefined,
    }));
  });
  return uniqBy(notifications, ({ recipientId, kind }) => `${recipientId}:${kind}`);
}

export async function notifyOfChanges(
  transaction: Transaction,
  previous: Tournament,
  current: Tournament,
  { now, callerId }: ChangeContext,
): Promise<void> {
  if (current.status === 'draft') return;
  const subjectId = current.id;
  const recipientIds = getRemainingPlayerIds(current).filter((id) => id !== callerId);
  if (previous.status === 'draft') {
    const content = { kind: 'tournament_started', subjectId } as const;
    await addNotifications(transaction, recipientIds, content, now);
    return;
  }
  if (previous.status === 'active' && current.status === 'finished')
    transaction.set(pendingAnnouncements.doc(current.id), {});

  const notifications = listMatchNotifications(previous, current).filter(({ recipientId }) =>
    recipientIds.includes(recipientId),
  );
  await transaction.prefetch(notifications.map(({ recipientId }) => preferences.doc(recipientId)));
  for (const { recipientId, kind, actorId } of notifications)
    await addNotification(transaction, recipientId, { kind, actorId, subjectId }, now);
}

export function announceResult(tournamentId: string, now: Date): Promise<void> {
  return runTransaction(async (transaction) => {
    if (!(await transaction.get(pendingAnnouncements.doc(tournamentId)))) return;
    transaction.delete(pendingAnnouncements.doc(tournamentId));
    const tournament = await transaction.get(tournaments.doc(tournamentId));
    if (!tournament) return;
    const recipients = await lockEligiblePlayers(transaction, tournament);
    const content = { kind: 'tournament_finished', subjectId: tournamentId } as const;
    await addNotifications(transaction, [...recipients.keys()], content, now);
  });
}
