import { expirePendingGames } from '../../functions/src/games/expiry';
import {
  addHoursToNow,
  createPlayers,
  logGame,
  playConfirmedGame,
  runJob,
} from '../support/actions';
import {
  captureScreen,
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findControl,
  tapControls,
  test,
} from '../support/browser';
import { pickOpponent, signUpAndCreatePlayer } from './steps';

test('check 1, fresh install: Home shows rating 1000, credibility 50 and no games', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signUpAndCreatePlayer(page);
  await expectControls(page, 'Rating 1000', 'Credibility 50');
  await expectTexts(page, 'No games yet');
});

test('check 2, log a game: both players see it pending and ratings are unchanged', async ({
  openApp,
}) => {
  const [winner, loser] = await createPlayers(2);
  const [winnerPage, loserPage] = await Promise.all([openApp(winner), openApp(loser)]);
  await tapControls(winnerPage, 'Log game');
  await pickOpponent(winnerPage, loser);
  await tapControls(winnerPage, '21 points', '15 points', 'Submit · You won 21–15');

  await expectControls(winnerPage, /won 21–15, Pending/, 'Rating 1000');
  await expectTexts(loserPage, `You lost to ${winner.name} 15–21`, /Pending/);
  await expectControls(loserPage, 'Rating 1000');
});

test('check 3, confirm: two taps move the ratings to 1016 and 984', async ({ openApp }) => {
  const [winner, loser] = await createPlayers(2);
  await logGame(winner, loser);
  const [winnerPage, loserPage] = await Promise.all([openApp(winner), openApp(loser)]);
  await tapControls(loserPage, /^Review/, 'Confirm');

  await expectControls(loserPage, 'New rating 984');
  await expectControls(winnerPage, 'Rating 1016', 'Credibility 51');
  await tapControls(loserPage, 'Back');
  await expectControls(loserPage, 'Rating 984', 'Credibility 51');
});

test('check 4, expiry: a game left for 72 h expires without a rating change', async ({
  openApp,
}) => {
  const [reporter, opponent] = await createPlayers(2);
  await logGame(reporter, opponent, {}, addHoursToNow(-71.9));
  const page = await openApp(reporter);
  await expectControls(page, /won 21–15, Pending/);

  await runJob(expirePendingGames, addHoursToNow(0.1));
  await expectControls(page, /won 21–15, Expired/, 'Rating 1000');
});

test('check 5, pair limit: a fourth game is in the history but moves no rating', async ({
  openApp,
}) => {
  const [winner, loser] = await createPlayers(2);
  for (let gameIndex = 0; gameIndex < 3; gameIndex++) await playConfirmedGame(winner, loser);
  await logGame(winner, loser, { opponentScore: 4 });
  const page = await openApp(loser);
  await expectControls(page, 'Rating 956');

  await tapControls(page, /^Review/);
  await expectTexts(page, /^Unrated/);
  await tapControls(page, 'Confirm');
  await expectControls(page, 'Run it back');
  await tapControls(page, 'Back');
  await expectControls(page, 'Rating 956', 'Record 0–4');
  await tapControls(page, 'History');
  await expectControls(page, /lost 4–21, Unrated/);
});

test('a game against a recent opponent takes five taps and no keyboard', async ({ openApp }) => {
  const [player, opponent] = await createPlayers(2);
  await playConfirmedGame(player, opponent);
  const page = await openApp(player);
  await tapControls(page, 'Log game', opponent.name, '9 points', '11 points', /^Submit/);
  await expectControls(page, /lost 9–11, Pending/);
});

test('a tie shows a message and keeps what was entered', async ({ openApp }) => {
  const [player, opponent] = await createPlayers(2);
  await playConfirmedGame(player, opponent);
  const page = await openApp(player);
  await tapControls(page, /won 21–15/, 'Run it back', '11 points', '11 points', 'Submit');
  await expectTexts(page, 'No ties. Someone has to win.');

  await tapControls(page, 'Increase your score', 'Submit · You won 12–11');
  await expectControls(page, /won 12–11, Pending/);
});

test('an overlong dispute reason shows a message and stays in the field', async ({ openApp }) => {
  const [reporter, opponent] = await createPlayers(2);
  await logGame(reporter, opponent);
  const page = await openApp(opponent);
  await tapControls(page, /^Review/, 'Dispute');
  await fillFields(page, { 'What is wrong?': 'x'.repeat(201) });
  await tapControls(page, 'Send dispute');
  await expectTexts(page, 'The reason can have up to 200 characters.');

  await tapControls(page, 'Back', 'Keep editing');
  await expect(findControl(page, 'What is wrong?')).toHaveValue('x'.repeat(201));
});

test('a game that both players logged is counted once', async ({ openApp }) => {
  const [winner, loser] = await createPlayers(2);
  await logGame(winner, loser);
  await logGame(loser, winner, { reporterScore: 15, opponentScore: 21 });
  const page = await openApp(winner);
  await tapControls(page, /^Review/);
  await expectTexts(page, /You logged this score too/);
  await captureScreen(page, 'confirm-same-game');
  await tapControls(page, 'Same game');
  await expectControls(page, 'New rating 1016');
});

test('a withdrawal reaches the opponent as an alert and an unread dot', async ({ openApp }) => {
  const [reporter, opponent] = await createPlayers(2);
  await logGame(reporter, opponent);
  const [reporterPage, opponentPage] = await Promise.all([openApp(reporter), openApp(opponent)]);
  await tapControls(opponentPage, 'Inbox, unread');
  await expectTexts(opponentPage, `${reporter.name} logged a game with you.`);
  await tapControls(opponentPage, 'Back');
  await expectControls(opponentPage, 'Inbox');

  await tapControls(reporterPage, /Pending$/, 'Withdraw', 'Withdraw game');
  await expectTexts(opponentPage, `${reporter.name} withdrew a game.`);
  await expectControls(opponentPage, 'Inbox, unread');
});
