import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  createWebLink,
  DAY_MS,
  formatCount,
  GAME_EXPIRY_MS,
  getEffectiveStatus,
  getPerspective,
  isWithinWindow,
  PLACEHOLDER_NAMES,
  type Game,
} from '@jabstep/shared';
import { uniq } from 'es-toolkit';
import { findUser } from '../account/users';
import { buildOutboxMail, mailOutbox } from '../mail/outbox';
import { reminderStates } from '../notifications/reminderSubscription';
import { isMuted } from '../notifications/store';
import { readDocumentsById, readQuery, scanQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { linkUrl } from '../platform/settings';
import { runTransaction } from '../platform/transaction';
import { players } from '../players/store';
import { games } from './store';

const MAX_LISTED_GAMES = 50;

function describeWaitingGame(game: Game, reporterName: string): string {
  const { isWinner, ownScore, opponentScore } = getPerspective(game, game.opponentId);
  return `${reporterName} says you ${isWinner ? 'won' : 'lost'} ${ownScore}–${opponentScore}.`;
}

function sendReminder(playerId: string, now: Date): Promise<void> {
  return runTransaction(async (transaction) => {
    const state = await transaction.get(reminderStates.doc(playerId));
    if (state && isWithinWindow(state.lastSentAt, DAY_MS, now)) return;
    if (await isMuted(transaction, playerId, 'reminder_mail')) return;
    const user = await findUser({ uid: playerId });
    if (!user?.email || !user.emailVerified) return;

    const pendingGames = await readQuery(
      games
        .where('opponentId', '==', playerId)
        .where('status', '==', 'pending')
        .orderBy('createdAt')
        .limit(MAX_LISTED_GAMES),
    );
    const waitingGames = pendingGames.filter((game) => getEffectiveStatus(game, now) === 'pending');
    const [oldestGame] = waitingGames;
    if (!oldestGame) return;
    const reportersById = await readDocumentsById(
      players,
      waitingGames.map((game) => game.reporterId),
    );

    const unsubscribeToken = state?.unsubscribeToken ?? randomUUID();
    transaction.set(reminderStates.doc(playerId), { lastSentAt: now, unsubscribeToken });
    const mail = buildOutboxMail(
      {
        email: user.email,
        mentionedIds: [playerId, ...reportersById.keys()],
        expiresAt: addMilliseconds(now, DAY_MS),
      },
      {
        subject: `${formatCount(waitingGames.length, 'game is', 'games are')} waiting for you`,
        paragraphs: [
          ...waitingGames.map((game) =>
            describeWaitingGame(
              game,
              reportersById.get(game.reporterId)?.displayName ?? PLACEHOLDER_NAMES.unavailable,
            ),
          ),
          'A game expires 72 hours after it was logged.',
        ],
        button: {
          label: 'Confirm or dispute',
          url: createWebLink(linkUrl.value(), { kind: 'game', id: oldestGame.id }),
        },
        unsubscribeUrl: `${linkUrl.value()}/unsubscribe/${unsubscribeToken}`,
      },
      now,
    );
    transaction.set(mailOutbox.doc(mail.id), mail);
  });
}

export const sendGameReminders = defineJob({ schedule: 'every 60 minutes' }, async (now) => {
  const waitingGames = games
    .where('status', '==', 'pending')
    .where('createdAt', '>', addMilliseconds(now, -GAME_EXPIRY_MS))
    .where('createdAt', '<=', addMilliseconds(now, -DAY_MS))
    .orderBy('createdAt');
  for await (const snapshots of scanQuery(waitingGames)) {
    const opponentIds = uniq(snapshots.map((snapshot) => snapshot.data().opponentId));
    await Promise.all(opponentIds.map((playerId) => sendReminder(playerId, now)));
  }
});
