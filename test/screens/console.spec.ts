import { TEST_LOGINS } from '../../dev/logins';
import {
  captureScreen,
  expect,
  expectTexts,
  fillFields,
  findControl,
  waitForActions,
} from '../support/browser';
import { clickButton, clickLink, openSection, test } from '../support/consoleBrowser';

const MODERATOR = { email: TEST_LOGINS.moderator };

async function captureWhenLoaded(page, name, text) {
  await expectTexts(page, text);
  await waitForActions(page);
  await expect(findControl(page, 'Loading')).toHaveCount(0);
  await captureScreen(page, `console-${name}`);
}

test('console sign-in renders accessibly', async ({ openConsole }) => {
  const page = await openConsole(null);
  await fillFields(page, { 'E-mail': MODERATOR.email, Password: 'wrong-password' });
  await clickButton(page, 'Sign in');
  await captureWhenLoaded(page, 'sign-in', 'That e-mail and password do not match.');
});

for (const { section, caseText, evidence } of [
  { section: 'Disputes', caseText: 'the lights went out', evidence: 'TJ Hoops says' },
  { section: 'Reports', caseText: 'Loud Lou', evidence: 'see what happens to you' },
  { section: 'Holds', caseText: 'Deuce', evidence: 'Report upheld: Fake result' },
  { section: 'Signals', caseText: 'King Kez', evidence: 'A signal is not proof.' },
]) {
  test(`console queue ${section} and its case render accessibly`, async ({ openConsole }) => {
    const page = await openConsole(MODERATOR);
    await openSection(page, section);
    await captureWhenLoaded(page, section.toLowerCase(), caseText);
    await clickLink(page, caseText);
    await captureWhenLoaded(page, `${section.toLowerCase()}-case`, evidence);
  });
}

test('console player pages render accessibly', async ({ openConsole }) => {
  const page = await openConsole(MODERATOR, '/players/');
  await captureWhenLoaded(page, 'players', 'Slick Vic');
  await fillFields(page, { 'Search by name or id': 'rook' });
  await clickLink(page, 'Jay Rook');
  await captureWhenLoaded(page, 'player', 'Decisions involving them');
  await page.getByRole('checkbox', { name: 'Select 21–17 against Dre O' }).first().check();
  await clickButton(page, 'Reverse 1 game');
  await captureWhenLoaded(page, 'reversal', 'The rating of Jay Rook changes by');
});

test('console court pages render accessibly', async ({ openConsole }) => {
  const page = await openConsole(MODERATOR, '/courts/');
  await captureWhenLoaded(page, 'courts', 'Dean Playground');
  await clickButton(page, 'Edit Dean Playground');
  await captureWhenLoaded(page, 'court-edit', 'Latitude');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Merge Dean Playground');
  await clickButton(page, 'Merge courts');
  await captureWhenLoaded(page, 'court-merge', 'Pick the court to keep.');
});

test('console logs render accessibly', async ({ openConsole }) => {
  const page = await openConsole(MODERATOR, '/audit/');
  await captureWhenLoaded(page, 'audit-log', 'Upheld a report');
  await clickLink(page, 'Upheld a report');
  await captureWhenLoaded(page, 'closed-case', 'Closed');
  await openSection(page, 'Crash reports');
  await page.getByText("Cannot read property 'rating'").click();
  await captureWhenLoaded(page, 'crash-reports', 'at RatingPanel');
});

test('console case fits a phone-width window', async ({ openConsole }) => {
  const page = await openConsole(MODERATOR);
  await page.setViewportSize({ width: 390, height: 1400 });
  await clickLink(page, 'the lights went out');
  await captureWhenLoaded(page, 'narrow-case', 'TJ Hoops says');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
});
