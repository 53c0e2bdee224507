import QRCode from 'qrcode';
import { createPlayer, createPlayers, playConfirmedGame } from '../support/actions';
import {
  captureScreen,
  expect,
  expectControls,
  expectTexts,
  findControl,
  tapControls,
} from '../support/browser';
import { photographCode, test } from '../support/fakeCamera';
import { pickOpponent } from './steps';

test("check 7, QR add: scanning a player's code opens their profile with Log game prefilled", async ({
  openApp,
  openAppWithCamera,
}) => {
  const [scanner, peer] = await createPlayers(2);
  const peerPage = await openApp(peer);
  await tapControls(peerPage, 'QR code');
  const page = await openAppWithCamera(scanner, await photographCode(peerPage, 'Your player code'));

  await tapControls(page, 'QR code', 'Scan');
  await expectControls(page, 'Add friend');
  await tapControls(page, 'Log game');
  await expect(findControl(page, peer.name)).toBeChecked();
});

test('check 7, QR add: without the camera, a settings link shows and search still works', async ({
  openApp,
}) => {
  const [player, peer] = await createPlayers(2);
  const page = await openApp(player);
  await tapControls(page, 'QR code', 'Scan');
  await expectTexts(page, 'Camera is off');
  await expectControls(page, 'Open settings');
  await pickOpponent(page, peer);
  await expectControls(page, 'Add friend');
});

test("a stranger is scanned and queued without signal, and gets the server's name later", async ({
  openAppWithCamera,
}) => {
  const [scanner, stranger] = await createPlayers(2);
  const page = await openAppWithCamera(
    scanner,
    await QRCode.toBuffer(`jabstep://player/${stranger.id}?name=Outdated`),
  );
  await page.route('**/api', (route) => route.abort());
  await tapControls(page, 'Log game', '21 points', '15 points', "Scan opponent's code");
  await expect(findControl(page, 'Outdated')).toBeChecked();
  await tapControls(page, /^Submit/);
  await expectTexts(page, 'Queued', 'You beat Outdated 21–15');

  await page.unroute('**/api');
  await expectControls(page, new RegExp(`^${stranger.name}.*Pending`));
});

test("a queued game's code says that it has not arrived, then opens Confirm", async ({
  openApp,
  openAppWithCamera,
}) => {
  const [reporter, opponent] = await createPlayers(2);
  await playConfirmedGame(reporter, opponent);
  const reporterPage = await openApp(reporter);
  await tapControls(reporterPage, 'Log game', opponent.name, '21 points', '9 points');
  await reporterPage.context().setOffline(true);
  await tapControls(reporterPage, /^Submit/, 'Show confirm code');

  const page = await openAppWithCamera(
    opponent,
    await photographCode(reporterPage, 'Confirmation code'),
  );
  await tapControls(page, 'QR code', 'Scan');
  await expectTexts(page, /has not arrived yet/);
  await reporterPage.context().setOffline(false);
  await expectControls(page, 'Confirm');
});

test("one's own code gets a plain message", async ({ openAppWithCamera }) => {
  const player = await createPlayer();
  const page = await openAppWithCamera(
    player,
    await QRCode.toBuffer(`jabstep://player/${player.id}`),
  );
  await tapControls(page, 'QR code', 'Scan');
  await expectTexts(page, /That is your own code/);
  await captureScreen(page, 'qr-scanner');
});

test('a foreign code gets a plain message', async ({ openAppWithCamera }) => {
  const page = await openAppWithCamera(await createPlayer(), await QRCode.toBuffer('WIFI:S:gym;;'));
  await tapControls(page, 'QR code', 'Scan');
  await expectTexts(page, 'That is not a Jabstep code.');
});

test("a blocked player's code gets a plain message", async ({ openAppWithCamera }) => {
  const [player, blocked] = await createPlayers(2);
  await player.call('blockPlayer', { playerId: blocked.id });
  const page = await openAppWithCamera(
    player,
    await QRCode.toBuffer(`jabstep://player/${blocked.id}`),
  );
  await tapControls(page, 'QR code', 'Scan');
  await expectTexts(page, 'That player is not available.');

  await tapControls(page, 'Back', 'Log game', "Scan opponent's code");
  await expectTexts(page, 'That player is not available.');
});
