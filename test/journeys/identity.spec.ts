import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '../../dev/logins';
import {
  addHoursToNow,
  createGroup,
  createPlayer,
  createPlayers,
  logGame,
  playConfirmedGame,
} from '../support/actions';
import {
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findControl,
  readSharedText,
  signIn,
  tapControls,
  test,
  waitForActions,
} from '../support/browser';
import { readDocument, readNotificationKinds } from '../support/database';
import { extractLink } from '../support/mail';
import { pickOpponent, readPhoneStorage, signUpAndCreatePlayer } from './steps';

test('check 9, block: the pending game is cancelled and search no longer finds the player', async ({
  openApp,
}) => {
  const [player, other] = await createPlayers(2);
  await logGame(other, player);
  const page = await openApp(player);
  await tapControls(
    page,
    /^Review/,
    `Profile of ${other.name}`,
    'Block or report',
    'Block',
    'Block player',
  );
  await expectTexts(page, 'Cancelled', 'Unavailable player');

  await tapControls(page, 'Back', 'Log game');
  await fillFields(page, { 'Search players': other.name });
  await expectTexts(page, /Nobody by that name/);
});

test('check 10, badge level: a fifth Lockdown endorsement shows bronze', async ({ openApp }) => {
  const [player, endorser] = await createPlayers(2);
  for (const daysAgo of [8, 6, 4, 2])
    await playConfirmedGame(
      endorser,
      player,
      { endorsements: ['lockdown'] },
      addHoursToNow(-24 * daysAgo),
    );
  const [page, endorserPage] = await Promise.all([openApp(player), openApp(endorser)]);
  await tapControls(
    endorserPage,
    'Log game',
    player.name,
    '11 points',
    '7 points',
    /^Endorse/,
    'Lockdown',
    'Done',
    /^Submit/,
  );

  await tapControls(page, /^Review/, 'Confirm');
  await expectTexts(page, 'Lockdown · Bronze unlocked');
  await tapControls(page, 'Back', 'Me');
  await expectControls(page, 'Lockdown: Bronze');
});

test('a profile that the server refuses is erased from the phone', async ({ openApp }) => {
  const [player, other] = await createPlayers(2);
  await playConfirmedGame(player, other);
  const page = await openApp(player);
  await tapControls(page, /won 21–15/, /^Profile of/);
  await expect.poll(() => readPhoneStorage(page)).toContain('getProfile');

  await other.call('blockPlayer', { playerId: player.id });
  await tapControls(page, 'Back', /^Profile of/);
  await expectTexts(page, 'That player is not available.');
  await expect.poll(() => readPhoneStorage(page)).not.toContain('getProfile');
});

test('blocking offers to leave a shared group', async ({ openApp }) => {
  const [player, other] = await createPlayers(2);
  await createGroup(other, [player]);
  const page = await openApp(player, { path: `/player/${other.id}` });
  await tapControls(page, 'Block or report', 'Block', 'Block player', 'Leave Test Crew', 'Groups');
  await expectTexts(page, 'No groups yet');
});

test('a blocked player can be unblocked from Settings', async ({ openApp }) => {
  const [player, other] = await createPlayers(2);
  await player.call('blockPlayer', { playerId: other.id });
  const page = await openApp(player);
  await tapControls(page, 'Me', 'Settings', 'Blocked players', `Unblock ${other.name}`);
  await expectTexts(page, 'Nobody blocked');
});

test('an invite link survives sign-up and leads to a friendship', async ({ openApp }) => {
  const inviterPage = await openApp(await createPlayer());
  await tapControls(inviterPage, 'Me', /^Friends/);
  const page = await openApp(null, {
    path: extractLink(await readSharedText(inviterPage, 'Invite a friend')),
  });
  await signUpAndCreatePlayer(page);
  await tapControls(page, 'Add friend');

  await tapControls(inviterPage, /^Accept New/);
  await expectTexts(inviterPage, 'Your friends');
  await expectControls(page, 'Friends');
});

test('a report gives a toast and closes its screen', async ({ openApp }) => {
  const [player, other] = await createPlayers(2);
  const page = await openApp(player, { path: `/game/${await logGame(other, player)}` });
  await tapControls(page, 'Report this game', 'Fake result', 'Send report');
  await expectTexts(page, /Report sent/);
  await expectControls(page, 'Confirm');
});

test('history filters by opponent and by status', async ({ openApp }) => {
  const [player, rival, other] = await createPlayers(3);
  await playConfirmedGame(player, rival, { opponentScore: 1 });
  await logGame(player, rival, { opponentScore: 2 });
  await playConfirmedGame(player, other, { opponentScore: 3 });
  const page = await openApp(player);
  await tapControls(page, 'History', 'Filter', 'Confirmed');
  await pickOpponent(page, rival);
  await tapControls(page, 'Show games');
  await expect(findControl(page, /won 21–/)).toHaveText([/21–1/]);
});

test('touching the rating line reads a point', async ({ openApp }) => {
  const [player, opponent] = await createPlayers(2);
  for (let gameIndex = 0; gameIndex < 2; gameIndex++) await playConfirmedGame(player, opponent);
  const page = await openApp(player);
  await tapControls(page, 'History', 'Stats', /^Rating over time/);
  await expectTexts(page, /^1016$/);
});

test('a notification toggle stops that kind', async ({ openApp }) => {
  const [player, other] = await createPlayers(2);
  const page = await openApp(player);
  await tapControls(page, 'Me', 'Settings', 'Notifications', 'Games and results');
  await expect.poll(() => readDocument(`preferences/${player.id}`)).toBeDefined();
  await logGame(other, player);
  expect(await readNotificationKinds(player)).toEqual([]);
});

test('face unlock hides the app at launch until it passes', async ({ openApp }) => {
  const page = await openApp(await createPlayer());
  page.once('dialog', (dialog) => dialog.accept());
  await tapControls(page, 'Me', 'Settings', 'Face unlock');
  await expect.poll(() => readPhoneStorage(page)).toContain('"faceUnlock":true');

  // Without a dialog handler, Playwright dismisses the stand-in's prompt.
  await page.reload();
  await expectTexts(page, 'Jabstep is locked');
  await expect(findControl(page, 'Rating 1000')).toBeHidden();
  await page.screenshot({ path: '.output/screens/journeys/locked.png' });

  page.once('dialog', (dialog) => dialog.accept());
  await tapControls(page, 'Unlock');
  await expectControls(page, 'Rating 1000');
});

test('Export my data delivers a file', async ({ openApp }) => {
  const player = await createPlayer();
  const page = await openApp(player);
  const download = page.waitForEvent('download');
  await tapControls(page, 'Me', 'Settings', 'Export my data');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).player.displayName).toBe(
    player.name,
  );
});

test('deleting the account wipes the phone and removes the login', async ({ openApp }) => {
  const player = await createPlayer();
  const page = await openApp(player);
  await tapControls(page, 'Me', 'Settings', 'Delete account');
  await fillFields(page, { Password: TEST_PASSWORD });
  await tapControls(page, 'Delete for good');
  await expectControls(page, 'Continue with Google');
  await waitForActions(page);

  expect(await readPhoneStorage(page)).not.toContain(player.id);
  await signIn(page, player.email);
  await expectTexts(page, 'That e-mail and password do not match.');
});
