import { getLocalUrl } from '../../dev/environment';
import { createPlayers, playConfirmedGame } from '../support/actions';
import {
  captureScreen,
  expect,
  expectControls,
  expectTexts,
  findControl,
  findText,
  signIn,
  tapControls,
  test,
} from '../support/browser';
import { database } from '../support/database';
import { readPhoneStorage, signOut } from './steps';

async function openWithRecentOpponent(openApp) {
  const [player, opponent] = await createPlayers(2);
  await playConfirmedGame(opponent, player);
  const page = await openApp(player, { permissions: ['local-network-access'] });
  await expect.poll(() => readPhoneStorage(page)).toContain(opponent.name);
  return { page, player, opponent };
}

function submitGame(page, opponent, opponentScore = 15) {
  return tapControls(
    page,
    'Log game',
    opponent.name,
    '21 points',
    `${opponentScore} points`,
    /^Submit/,
  );
}

/** On a phone the app's own files are installed, so they stay available while it is offline. */
async function restartOffline(page) {
  await page.context().route(`${getLocalUrl('app')}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.reload();
}

async function readReportedScores(player) {
  const { docs } = await database.collection('games').where('reporterId', '==', player.id).get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((game) => game.opponentScore);
}

test('check 11, offline: a game shows as Queued, survives a restart and syncs once', async ({
  openApp,
}) => {
  const { page, player, opponent } = await openWithRecentOpponent(openApp);
  await page.context().setOffline(true);
  await submitGame(page, opponent);
  await expectTexts(page, 'Queued');

  await restartOffline(page);
  await expectControls(page, 'Rating 984');
  await expectTexts(page, 'Queued', 'Reconnecting');
  await captureScreen(page, 'home-offline');

  await page.context().setOffline(false);
  await expectControls(page, /won 21–15, Pending/);
  await expect(findText(page, /Queued|Reconnecting/)).toBeHidden();
  expect(await readReportedScores(player)).toEqual([15]);
});

test('Queued shows while the request hangs', async ({ openApp }) => {
  const { page, opponent } = await openWithRecentOpponent(openApp);
  await page.route('**/api', () => {});
  await submitGame(page, opponent);
  await expectTexts(page, 'Queued');
});

test('twenty queued games arrive once each after a restart, over a flapping connection', async ({
  openApp,
}) => {
  const { page, player, opponent } = await openWithRecentOpponent(openApp);
  const scores = Array.from({ length: 20 }, (_, index) => index);
  await page.context().setOffline(true);
  for (const score of scores) await submitGame(page, opponent, score);
  await expect(findControl(page, 'Show confirm code')).toHaveCount(20);
  await restartOffline(page);
  await expect(findControl(page, 'Show confirm code')).toHaveCount(20);

  const faultsByScore = new Map([
    [3, 'requestLost'],
    [7, 'replyLost'],
    [14, 'replyLost'],
  ]);
  await page.route('**/api', async (route) => {
    const score = route.request().postDataJSON().data.input.opponentScore;
    if (faultsByScore.get(score) === 'replyLost') await route.fetch();
    await (faultsByScore.delete(score) ? route.abort() : route.continue());
  });
  await page.context().setOffline(false);
  await expect(findText(page, 'Queued')).toBeHidden({ timeout: 60_000 });
  expect(faultsByScore.size).toBe(0);
  expect(await readReportedScores(player)).toEqual(scores);
});

test('a queued game survives a sign-out', async ({ openApp }) => {
  const { page, player, opponent } = await openWithRecentOpponent(openApp);
  await page.context().setOffline(true);
  await submitGame(page, opponent);
  await signOut(page);
  await page.context().setOffline(false);
  await signIn(page, player.email);
  await expectControls(page, /won 21–15, Pending/);
});

test('a refused game stays as a Not sent note until it is dismissed', async ({ openApp }) => {
  const { page, player, opponent } = await openWithRecentOpponent(openApp);
  await page.context().setOffline(true);
  await submitGame(page, opponent);
  await opponent.call('blockPlayer', { playerId: player.id });
  await page.context().setOffline(false);
  await expectTexts(page, 'Not sent', 'That player is not available.', /^You beat .* 21–15$/);
  await captureScreen(page, 'home-not-sent');

  await tapControls(page, 'Dismiss');
  await expect(findText(page, 'Not sent')).toBeHidden();
});

test('a screen without stored data shows an error with Retry', async ({ openApp }) => {
  const { page } = await openWithRecentOpponent(openApp);
  await page.route('**/api', (route) => route.abort());
  await tapControls(page, 'Groups');
  await expectTexts(page, 'Could not load');
  await captureScreen(page, 'groups-error');

  await page.unroute('**/api');
  await tapControls(page, 'Retry');
  await expectTexts(page, 'No groups yet');
});
