import { createDraft, createStartedTournament } from '../support/tournaments';
import { createGroup, createPlayers } from '../support/actions';
import {
  captureScreen,
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findControl,
  findText,
  tapControls,
  test,
} from '../support/browser';

const ROUND_ROBIN_MATCH_LABEL = /^Round \d+, .+ vs /;

function openTournamentList(page) {
  return tapControls(page, 'Groups', /^Test Crew/, 'Tournaments');
}

async function openTournament(page) {
  await openTournamentList(page);
  await tapControls(page, /^Test Cup/);
}

function submitWin(page) {
  return tapControls(page, '21 points', '15 points', 'Submit · You won 21–15');
}

test('check 12, round robin: four players get six matches', async ({ openApp }) => {
  const [admin, ...members] = await createPlayers(4);
  const groupId = await createGroup(admin, members);
  const page = await openApp(admin);
  await openTournamentList(page);
  await tapControls(page, 'New tournament');
  await fillFields(page, { 'Tournament name': 'Test Cup' });
  await tapControls(page, 'Round robin', 'Create tournament');
  await expectTexts(page, 'Nobody has entered yet');

  const [{ id: tournamentId }] = (await admin.call('listTournaments', { groupId })).tournaments;
  for (const member of members) await member.call('enterTournament', { tournamentId });
  await tapControls(page, 'Enter', 'Start', 'Start tournament', 'Schedule');
  await expect(findControl(page, ROUND_ROBIN_MATCH_LABEL)).toHaveCount(6);
});

test('a ladder challenger who wins takes the place of the defender', async ({ openApp }) => {
  const { players, readMatch } = await createStartedTournament('ladder', 5);
  const [, defender, , , challenger] = players;
  const page = await openApp(challenger);
  await openTournament(page);
  await expect(findControl(page, /^Challenge Player/)).toHaveCount(3);
  await captureScreen(page, 'tournament-ladder-challenge');
  await tapControls(page, `Challenge ${defender.name}`, 'Send challenge', 'Log game');
  await submitWin(page);
  await expectControls(page, /won 21–15, Pending/);

  await defender.call('confirmGame', { gameId: (await readMatch(defender, challenger)).gameId });
  await openTournament(page);
  await expectControls(
    page,
    `${challenger.name}, Won 1 · Lost 0, place 2`,
    `${defender.name}, Won 0 · Lost 1, place 5`,
  );
});

test('a bracket is played to its champion through logged and confirmed games', async ({
  openApp,
}) => {
  const { players } = await createStartedTournament('bracket', 3);
  const [firstSeed, secondSeed, thirdSeed] = players;
  const [firstPage, secondPage, thirdPage] = await Promise.all(
    players.map((player) => openApp(player)),
  );

  await tapControls(thirdPage, `Log match against ${secondSeed.name}`);
  await expect(findControl(thirdPage, 'Counts for Test Cup')).toBeChecked();
  await submitWin(thirdPage);
  await tapControls(secondPage, /^Review/, 'Confirm');

  await openTournament(thirdPage);
  await expectTexts(thirdPage, `Final vs ${firstSeed.name}`);
  await tapControls(thirdPage, 'Log game');
  await submitWin(thirdPage);
  await expectControls(thirdPage, /won 21–15, Pending/);
  await openTournament(thirdPage);
  await expectTexts(thirdPage, 'Result pending');

  await tapControls(firstPage, /^Review/, 'Confirm');
  await expectControls(thirdPage, `Champion ${thirdSeed.name}`);
  await captureScreen(thirdPage, 'tournament-champion');
});

test('an admin moves a match, and decides a bracket without games', async ({ openApp }) => {
  const { admin, players } = await createStartedTournament('bracket', 4);
  const page = await openApp(admin);
  await openTournament(page);
  await tapControls(page, /^Final, /, 'Move match');
  await fillFields(page, { 'New start time': '17:00' });
  await tapControls(page, 'Save time');
  await expectTexts(page, /after the matches that feed it/);
  await captureScreen(page, 'tournament-move-match');
  await fillFields(page, { 'New start time': '20:15' });
  await tapControls(page, 'Save time');
  await expectControls(page, /^Final, .*8:15\sPM$/);

  await tapControls(page, /^Semifinal, You vs/, 'Both missed it', 'Void match');
  await tapControls(page, new RegExp(`^Semifinal, ${players[1].name}`));
  await tapControls(page, `Walkover to ${players[2].name}`, 'Award walkover');
  await expectControls(page, `Champion ${players[2].name}`);
});

test('a round robin of 32 starts, and scrolls to its last match with few rows mounted', async ({
  openApp,
}) => {
  const { admin } = await createDraft('round_robin', 32);
  const page = await openApp(admin);
  await openTournament(page);
  await tapControls(page, 'Start', 'Start tournament', 'Schedule');
  await expectTexts(page, /^496 matches/);
  await captureScreen(page, 'tournament-schedule-32');

  const matchRows = findControl(page, ROUND_ROBIN_MATCH_LABEL);
  let maxMountedRowCount = 0;
  await matchRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    maxMountedRowCount = Math.max(maxMountedRowCount, await matchRows.count());
    expect(await findControl(page, /^Round 31, /).count()).toBe(16);
  }).toPass({ intervals: [20] });
  expect(maxMountedRowCount).toBeLessThan(120);
});

test('a bracket of 32 contracts until its final is on screen', async ({ openApp }) => {
  const { admin } = await createStartedTournament('bracket', 32);
  const page = await openApp(admin);
  await openTournament(page);
  await findText(page, /^Round of 32$/).hover();
  await captureScreen(page, 'tournament-bracket-32');
  await page.mouse.wheel(2000, 0);
  await expect(findControl(page, /^Final, /)).toBeInViewport({ ratio: 1 });
});
