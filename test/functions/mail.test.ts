import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { adminAuth } from '../../functions/src/account/users';
import { sendGameReminders } from '../../functions/src/games/reminders';
import { retryUndeliveredMail } from '../../functions/src/mail/outbox';
import { unsubscribeFromReminders } from '../../functions/src/notifications/reminderSubscription';
import { addHoursToNow, createPlayer, createPlayers, logGame, runJob } from '../support/actions';
import { clearDatabase, readCollection } from '../support/database';
import { readMail } from '../support/mail';

beforeEach(clearDatabase);
afterEach(() => vi.unstubAllEnvs());

async function sendRemindersAt(...hours) {
  for (const hour of hours) {
    await runJob(sendGameReminders, addHoursToNow(hour));
    await runJob(retryUndeliveredMail, addHoursToNow(hour));
  }
}

async function startRejectingSmtpServer() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `smtp://127.0.0.1:${server.address().port}`;
}

test('a password reset answers the same for an unknown address', async () => {
  const player = await createPlayer();
  expect(await player.call('requestPasswordReset', { email: 'unknown@example.test' })).toEqual(
    await player.call('requestPasswordReset', { email: player.email }),
  );
});

test('mail that a dead server did not take goes out later, once', async () => {
  const player = await createPlayer();
  vi.stubEnv('SMTP_URL', await startRejectingSmtpServer());
  await player.call('requestPasswordReset', { email: ` ${player.email.toUpperCase()}` });
  await runJob(retryUndeliveredMail);
  expect(await readMail(player.email)).toEqual([]);

  vi.unstubAllEnvs();
  await runJob(retryUndeliveredMail, addHoursToNow(0.1));
  await runJob(retryUndeliveredMail, addHoursToNow(0.5));
  expect(await readMail(player.email)).toMatchObject([{ subject: 'Reset your password' }]);
});

test('one address gets at most five reset mails an hour', async () => {
  const player = await createPlayer();
  const now = new Date();
  for (let callIndex = 0; callIndex < 6; callIndex++)
    await player.call('requestPasswordReset', { email: player.email }, now);
  expect(await readCollection('mailOutbox')).toHaveLength(5);
});

test('a reset mail is dropped once its link has expired', async () => {
  const player = await createPlayer();
  await player.call('requestPasswordReset', { email: player.email });
  await runJob(retryUndeliveredMail, addHoursToNow(1));
  expect(await readMail(player.email)).toEqual([]);
});

describe('reminders', () => {
  test.each([
    [[23.9], 0],
    [[24.1, 25, 48], 1],
    [[24.1, 48.2], 2],
  ])('jobs at hours %j send %i', async (hours, expectedCount) => {
    const [reporter, opponent] = await createPlayers(2);
    await logGame(reporter, opponent);
    await sendRemindersAt(...hours);
    expect(await readMail(opponent.email)).toHaveLength(expectedCount);
  });

  test('one mail covers all waiting games', async () => {
    const [opponent, ...reporters] = await createPlayers(3);
    for (const reporter of reporters) await logGame(reporter, opponent);
    await sendRemindersAt(25);
    expect(await readMail(opponent.email)).toMatchObject([
      { subject: '2 games are waiting for you' },
    ]);
  });

  test('an unverified address gets none', async () => {
    const [reporter, opponent] = await createPlayers(2);
    await adminAuth.updateUser(opponent.id, { emailVerified: false });
    await logGame(reporter, opponent);
    await sendRemindersAt(25);
    expect(await readMail(opponent.email)).toEqual([]);
  });

  test("the token in a mail's link stops further reminders", async () => {
    const [reporter, opponent] = await createPlayers(2);
    await logGame(reporter, opponent);
    await sendRemindersAt(25);
    const [{ text }] = await readMail(opponent.email);
    await unsubscribeFromReminders(text.match(/unsubscribe\/(\S+)/)[1]);
    await sendRemindersAt(50);
    expect(await readMail(opponent.email)).toHaveLength(1);
  });

  test('markup in a name stays text', async () => {
    const opponent = await createPlayer();
    await logGame(await createPlayer({ displayName: '<img src=x>' }), opponent);
    await sendRemindersAt(25);
    const [{ html }] = await readMail(opponent.email);
    expect(html).toContain('&lt;img src=x&gt; says you lost 15–21.');
  });
});
