import { range } from 'es-toolkit';
import { setModeratorRole } from '../../functions/src/moderation/moderators';
import { addCourt, createPlayers, playConfirmedGame } from '../support/actions';
import { captureScreen, expect, expectTexts, fillFields } from '../support/browser';
import { createDispute, createModerator, createSignal, NOTE } from '../support/consoleActions';
import {
  clickButton,
  clickLink,
  submitDialog,
  submitRuling,
  test,
} from '../support/consoleBrowser';
import { database, readDocument, readGame, readPlayer } from '../support/database';

test('the console opens on a grant and closes on a revocation without a reload', async ({
  openConsole,
}) => {
  const [player] = await createPlayers(1);
  const page = await openConsole(player, '/audit/');
  await expectTexts(page, `${player.email} is not a moderator`);
  await captureScreen(page, 'console-no-access');

  await setModeratorRole(player.id, true, new Date());
  await expect(page.getByRole('table')).toBeVisible();
  await setModeratorRole(player.id, false, new Date());
  await expectTexts(page, 'No access');
  await expect(page.getByRole('table')).toHaveCount(0);
});

test('an open case shows the ruling of another moderator', async ({ openConsole }) => {
  const { gameId } = await createDispute();
  const page = await openConsole(await createModerator(), `/case/?kind=dispute&id=${gameId}`);
  await expectTexts(page, 'Submit ruling');

  const otherModerator = await createModerator();
  await otherModerator.decide('resolveDispute', { gameId, outcome: 'confirmed' });
  await expectTexts(page, 'Confirmed a disputed game', otherModerator.email);
});

test('a ruling that fails offline keeps its input for a retry', async ({ openConsole }) => {
  const { gameId } = await createDispute();
  const page = await openConsole(await createModerator(), `/case/?kind=dispute&id=${gameId}`);
  await expect(page.getByRole('table')).toBeVisible();
  await page.context().setOffline(true);
  await submitRuling(page, 'Cancel, no fault', NOTE);
  await expectTexts(page.getByRole('region', { name: 'Ruling' }), 'We could not reach Jabstep');

  await page.context().setOffline(false);
  await clickButton(page, 'Submit ruling');
  await expectTexts(page, 'Case decided.');
  expect((await readGame(gameId)).status).toBe('cancelled');
});

test('a moderator edits, merges and removes courts', async ({ openConsole }) => {
  const [player] = await createPlayers(1);
  const keptCourtId = await addCourt(player, { name: `${player.name} Prak` });
  const duplicateId = await addCourt(player, { name: `${player.name} Copy` });
  const page = await openConsole(await createModerator(), '/courts/');
  await fillFields(page, { 'Search courts': player.name });
  await expect(page.getByRole('button', { name: /^Edit/ })).toHaveCount(2);

  await clickButton(page, `Edit ${player.name} Prak`);
  await fillFields(page, { Name: `${player.name} Park`, Latitude: '52.521' });
  await submitDialog(page, 'Save court', NOTE);
  expect((await readDocument(`courts/${keptCourtId}`)).lat).toBe(52.521);

  await clickButton(page, `Merge ${player.name} Copy`);
  await fillFields(page, { 'Search for the court to keep': player.name });
  await page.getByRole('radio', { name: `${player.name} Park` }).check();
  await submitDialog(page, 'Merge courts', NOTE);
  expect(await readDocument(`courts/${duplicateId}`)).toBeUndefined();

  await clickButton(page, `Remove ${player.name} Park`);
  await submitDialog(page, 'Remove court', NOTE);
  await expectTexts(page, 'No courts found');
});

test.describe('the signal queue', () => {
  // One test fills the queue's window, which would hide the other's signal.
  test.describe.configure({ mode: 'default' });

  test('leads to reversed games and a suspension', async ({ openConsole }) => {
    const [cheater, feeder] = await createPlayers(2);
    await playConfirmedGame(cheater, feeder);
    await playConfirmedGame(cheater, feeder);
    const signalId = await createSignal(cheater, [feeder]);
    const page = await openConsole(await createModerator(), '/signals/');
    await clickLink(page, cheater.name);
    await page.getByRole('checkbox', { name: 'Select all' }).check();
    await clickButton(page, 'Reverse 2 games');
    await submitDialog(page, 'Reverse ratings', NOTE);
    await expect(page.getByRole('cell', { name: 'Reversed' })).toHaveCount(2);
    await captureScreen(page, 'console-reversed-games');

    await page.getByLabel('Note').focus();
    await submitRuling(page, 'Suspend and close', NOTE);
    await expectTexts(page, 'Case decided.');
    expect(await readPlayer(cheater)).toMatchObject({ rating: 1000, status: 'suspended' });
    expect((await readDocument(`signals/${signalId}`)).status).toBe('closed');
  });

  test('lists the oldest 50 and counts all', async ({ openConsole }) => {
    const [olderPlayer, newerPlayer] = await createPlayers(2);
    const signalIds = await Promise.all(range(50).map(() => createSignal(olderPlayer)));
    signalIds.push(await createSignal(newerPlayer));
    try {
      const page = await openConsole(await createModerator(), '/signals/');
      const openSignals = await database.collection('signals').where('status', '==', 'open').get();
      const main = page.getByRole('main');
      await expect(main.getByRole('status')).toHaveText(`${openSignals.size} open`);
      await expect(main.getByRole('listitem')).toHaveCount(50);
      await expect(main).not.toContainText(newerPlayer.name);
    } finally {
      await Promise.all(signalIds.map((id) => database.doc(`signals/${id}`).delete()));
    }
  });
});
