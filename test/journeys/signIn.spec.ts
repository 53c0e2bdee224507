import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createAccount, createPlayer, createPlayers, playConfirmedGame } from '../support/actions';
import {
  captureScreen,
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findControl,
  findText,
  signIn,
  tapControls,
  test,
} from '../support/browser';
import { extractLink, readMail } from '../support/mail';
import { fillPlayerForm, readPhoneStorage, signOut, signUp } from './steps';

async function waitForMailLink(email) {
  await expect.poll(() => readMail(email)).toHaveLength(1);
  return extractLink((await readMail(email))[0].text);
}

async function pickPhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControls(page, 'Add photo');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('a wrong password shows an inline error', async ({ openApp }) => {
  const page = await openApp(null);
  await signIn(page, (await createAccount()).email, 'wrong-password');
  await expectTexts(page, 'That e-mail and password do not match.');
});

test('signing in without a network shows Retry, which works once it is back', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await expectControls(page, 'Sign in');
  await page.context().setOffline(true);
  await signIn(page, (await createPlayer()).email);
  await expectTexts(page, /could not reach Jabstep/);
  await captureScreen(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await tapControls(page, 'Retry');
  await expectControls(page, 'Rating 1000');
});

test('a first Google sign-in leads to Create Player', async ({ openApp }) => {
  const page = await openApp(null);
  page.once('dialog', (dialog) => dialog.accept(`${randomUUID()}@example.test`));
  await tapControls(page, 'Continue with Google');
  await expectControls(page, 'Start playing');
});

test('the link in the sign-up mail verifies the address', async ({ openApp }) => {
  const page = await openApp(null);
  const email = await signUp(page);
  await fillPlayerForm(page);
  await tapControls(page, 'Start playing', 'Me', 'Settings');
  await expectControls(page, 'Send link');

  await fetch(await waitForMailLink(email));
  await tapControls(page, 'Back', 'Settings');
  await expectControls(page, 'Face unlock');
  await expect(findControl(page, 'Send link')).toBeHidden();
});

test('the link in a reset mail changes the password', async ({ openApp }) => {
  const { email } = await createPlayer();
  const page = await openApp(null);
  await tapControls(page, 'Forgot password');
  await fillFields(page, { 'E-mail': email });
  await tapControls(page, 'Send reset link');

  // The Auth emulator takes the new password as a parameter instead of showing a form.
  const resetUrl = new URL(await waitForMailLink(email));
  resetUrl.searchParams.set('newPassword', 'changed-password');
  await fetch(resetUrl);
  await tapControls(page, 'Back');
  await signIn(page, email, 'changed-password');
  await expectControls(page, 'Rating 1000');
});

test('a taken name shows a message and keeps the form', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await fillPlayerForm(page, (await createPlayer()).name.toUpperCase());
  await tapControls(page, 'Start playing');
  await expectTexts(page, 'That name is taken. Try another.');
  await expect(findControl(page, 'Home city')).toHaveValue('Testville');
});

test('a file that is not a photo shows a message', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await pickPhoto(page, Buffer.from('plain text'));
  await expectTexts(page, /not a photo we can read/);
});

test('an edited name and photo show on the profile', async ({ openApp }) => {
  const player = await createPlayer();
  const page = await openApp(player);
  await tapControls(page, 'Me', 'Edit player');
  await pickPhoto(
    page,
    await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  await expectControls(page, 'Change photo');
  await fillFields(page, { Name: `${player.name} II` });
  await tapControls(page, 'Save');

  await expect(findText(page, `${player.name} II`)).toBeVisible();
  await expect(page.locator('img[src*="/avatar/"]')).toHaveJSProperty('naturalWidth', 256);
});

test('signing out leaves nothing of the account on the phone', async ({ openApp }) => {
  const [player, opponent] = await createPlayers(2);
  await playConfirmedGame(player, opponent);
  const page = await openApp(player);
  await expect.poll(() => readPhoneStorage(page)).toContain(opponent.name);

  await signOut(page);
  await expect.poll(() => readPhoneStorage(page)).not.toContain(player.id);
  await signIn(page, (await createPlayer()).email);
  await expectTexts(page, 'No games yet');
  expect(await readPhoneStorage(page)).not.toContain(opponent.name);
});
