import { FUNCTIONS_URL } from '../../dev/environment';
import { createPlayer, createPlayers, logGame } from '../support/actions';
import { captureScreen, expect, expectTexts, test } from '../support/browser';
import { database, readDocument, readPlayer } from '../support/database';

const LINK_URL = `${FUNCTIONS_URL}/links`;

test('the trigger by itself settles a direct status write', async () => {
  const [winner, loser] = await createPlayers(2);
  await database.doc(`games/${await logGame(winner, loser)}`).update({ status: 'confirmed' });
  await expect.poll(async () => (await readPlayer(winner)).rating).toBe(1016);
});

test('the landing page shows a name as text and links to the app', async ({ page }) => {
  await page.goto(`${LINK_URL}/player/abc?name=${encodeURIComponent('<i>Dre</i>')}`);
  await expectTexts(page, 'Play <i>Dre</i> on Jabstep');
  await expect(page.getByRole('link', { name: 'Open in Jabstep' })).toHaveAttribute(
    'href',
    /^jabstep:\/\/player\/abc/,
  );
  await captureScreen(page, 'web-landing');
});

test('a web page explains how to delete an account', async ({ page }) => {
  await page.goto(`${LINK_URL}/legal/delete-account`);
  await expectTexts(page, 'Without the app');
  await captureScreen(page, 'web-delete-account');
});

test('an unsubscribe link takes effect only after its button is pressed', async ({ page }) => {
  const { id } = await createPlayer();
  await database.doc(`reminderStates/${id}`).set({ unsubscribeToken: `token-${id}` });
  await page.goto(`${LINK_URL}/unsubscribe/token-${id}`);
  expect(await readDocument(`preferences/${id}`)).toBeUndefined();

  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expectTexts(page, 'You are unsubscribed');
  expect((await readDocument(`preferences/${id}`)).mutedCategories).toEqual(['reminder_mail']);
});

test('both app association files name the app', async ({ request }) => {
  for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
    expect(await (await request.get(`${LINK_URL}/.well-known/${fileName}`)).text()).toContain(
      'app.jabstep',
    );
  }
});
