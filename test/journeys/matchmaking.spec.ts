import sharp from 'sharp';
import { addCourt, addHoursToNow, createPlayers, playConfirmedGame } from '../support/actions';
import { expect, expectControls, expectTexts, tapControls, test } from '../support/browser';
import { createEmptyCity } from './steps';

test('a suggestion leads through a challenge and a game to a new rank and a shared card', async ({
  openApp,
}) => {
  const { homeCity } = createEmptyCity();
  const [challenger, leader] = await createPlayers(2, { homeCity });
  await addCourt(leader, { city: homeCity });
  for (const daysAgo of [6, 4, 2]) {
    await playConfirmedGame(challenger, leader, {}, addHoursToNow(-24 * daysAgo));
    await playConfirmedGame(leader, challenger, {}, addHoursToNow(-24 * daysAgo));
  }
  const [page, leaderPage] = await Promise.all([openApp(challenger), openApp(leader)]);
  await expectControls(page, `#2 in ${homeCity}`);
  await expectControls(leaderPage, `#1 in ${homeCity}`);

  await tapControls(
    page,
    `Challenge ${leader.name}`,
    /pick a court/,
    /^Test Court/,
    'Send challenge',
  );
  await expectTexts(page, 'Waiting for an answer');
  await tapControls(leaderPage, /^Challenge vs/, 'Accept', 'Back');
  await expectControls(leaderPage, `Log challenge against ${challenger.name}`);
  await tapControls(page, 'Back', `Log challenge against ${leader.name}`);
  await expectControls(page, 'Test Court, pick a court');
  await tapControls(page, '21 points', '12 points', /^Submit/);
  await tapControls(leaderPage, /^Review/, 'Confirm');

  await tapControls(page, `#1 in ${homeCity}`, 'Share rank 1');
  const download = page.waitForEvent('download');
  await tapControls(page, 'Share image');
  const imagePath = '.output/screens/journeys/shared-rank-card.png';
  await (await download).saveAs(imagePath);
  expect((await sharp(imagePath).stats()).entropy).toBeGreaterThan(1);
});
