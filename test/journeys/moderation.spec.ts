import { createPlayers, logGame } from '../support/actions';
import {
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findControl,
  tapControls,
} from '../support/browser';
import { createHeldPlayer, createModerator, disputeNewGame } from '../support/consoleActions';
import {
  clickButton,
  clickLink,
  submitDialog,
  submitRuling,
  test,
} from '../support/consoleBrowser';

const OPEN_STANDING = ['Me', 'Settings', 'Reports and rulings'];

test('check 6, dispute: both players and the queue show it, and each verdict moves credibility', async ({
  openApp,
  openConsole,
}) => {
  const [reporter, opponent] = await createPlayers(2);
  await logGame(reporter, opponent);
  const [reporterPage, opponentPage, consolePage] = await Promise.all([
    openApp(reporter),
    openApp(opponent),
    openConsole(await createModerator()),
  ]);
  await tapControls(opponentPage, /^Review/, 'Dispute');
  await fillFields(opponentPage, { 'What is wrong?': 'It was 21–19.' });
  await tapControls(opponentPage, 'Send dispute');
  await expectTexts(opponentPage, 'A moderator will decide this game.');
  await tapControls(opponentPage, 'Back');
  await expectControls(opponentPage, /lost 15–21, Disputed/);
  await expectControls(reporterPage, /won 21–15, Disputed/);

  await clickLink(consolePage, `${opponent.name} · It was 21–19.`);
  await submitRuling(consolePage, 'Confirm the game', 'A witness gave the same score.');
  await expectControls(reporterPage, 'Rating 1016', 'Credibility 51');
  await expectControls(opponentPage, 'Rating 984', 'Credibility 46');

  await disputeNewGame(reporter, opponent);
  await clickLink(consolePage, `${opponent.name} · Wrong score.`);
  await submitRuling(consolePage, 'Cancel the game', 'This game was logged twice.');
  await expectControls(reporterPage, 'Credibility 46', 'Rating 1016');
  await expectControls(opponentPage, 'Credibility 46', 'Rating 984');

  await tapControls(reporterPage, ...OPEN_STANDING);
  await expectControls(
    reporterPage,
    /Disputed game confirmed.*A witness gave the same score/s,
    /Disputed game cancelled.*logged twice.*−5 credibility/s,
  );
});

test('an upheld report costs 10 credibility, and both players see how it ended', async ({
  openApp,
  openConsole,
}) => {
  const [target, reporter] = await createPlayers(2);
  await logGame(target, reporter);
  const [targetPage, reporterPage, consolePage] = await Promise.all([
    openApp(target),
    openApp(reporter),
    openConsole(await createModerator(), '/reports/'),
  ]);
  await tapControls(reporterPage, /^Review/, 'Report this game', 'Fake result', 'Send report');

  await clickLink(consolePage, target.name);
  await submitRuling(consolePage, 'Uphold the report', 'The court was closed that day.');
  await expectTexts(reporterPage, 'A moderator acted on your report.');
  await tapControls(reporterPage, 'View');
  await expectTexts(reporterPage, 'Your report was upheld');
  await expectControls(targetPage, 'Credibility 40');
  await tapControls(targetPage, ...OPEN_STANDING);
  await expectTexts(targetPage, 'A report about you was upheld', '−10');
});

test('a held player sees why, and the hold ends with its review', async ({
  openApp,
  openConsole,
}) => {
  const moderator = await createModerator();
  const { player } = await createHeldPlayer(moderator);
  const [playerPage, consolePage] = await Promise.all([
    openApp(player),
    openConsole(moderator, '/holds/'),
  ]);
  await tapControls(playerPage, 'Why');
  await expectTexts(playerPage, 'left you below 20', 'A report about you was upheld');
  await tapControls(playerPage, 'Back');
  await expectControls(playerPage, 'Why');

  await clickLink(consolePage, player.name);
  await submitRuling(consolePage, 'Lift the hold', 'Keep it civil from now on.');
  await expect(findControl(playerPage, 'Why')).toBeHidden();
  await tapControls(playerPage, ...OPEN_STANDING);
  await expectTexts(playerPage, 'Hold lifted', 'Keep it civil from now on.');
});

test('a suspension locks an open app with its reason until the player is reinstated', async ({
  openApp,
  openConsole,
}) => {
  const [player] = await createPlayers(1);
  const [playerPage, consolePage] = await Promise.all([
    openApp(player),
    openConsole(await createModerator(), '/players/'),
  ]);
  await fillFields(consolePage, { 'Search by name or id': player.name });
  await clickLink(consolePage, player.name);
  await clickButton(consolePage, 'Suspend');
  await submitDialog(consolePage, 'Suspend', 'You logged invented games.');
  await expectTexts(playerPage, 'Your account is suspended', 'You logged invented games.');

  await clickButton(consolePage, 'Reinstate');
  await submitDialog(consolePage, 'Reinstate', 'Appeal accepted.');
  await expectControls(playerPage, 'Log game');
});
