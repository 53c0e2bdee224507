import { getLocalUrl } from '../../dev/environment';
import { TEST_PASSWORD } from '../../dev/logins';
import { test as appTest, expect, fillFields } from './browser';

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** `name` matches any part of the link's text. */
export function clickLink(page, name) {
  return page.getByRole('main').getByRole('link', { name }).first().click();
}

export async function openSection(page, title) {
  await page
    .getByRole('navigation')
    .getByRole('link', { name: new RegExp(`^${title}`) })
    .click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

/** Takes two clicks. The note field has the focus when a case opens. */
export async function submitRuling(page, verdict, note) {
  await expect(page.getByLabel('Note')).toBeFocused();
  await page.keyboard.insertText(note);
  await page.getByRole('radio', { name: verdict }).click();
  await clickButton(page, 'Submit ruling');
}

export async function submitDialog(page, submitLabel, note) {
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Note').fill(note);
  await clickButton(dialog, submitLabel);
  await expect(dialog).toBeHidden();
}

export const test = appTest.extend({
  /** Opens the console in a new browser context, signed in as `actor` unless that is `null`. */
  async openConsole({ openApp }, provide) {
    await provide(async (actor, path = '/') => {
      const page = await openApp(null, {
        path: getLocalUrl('console') + path,
        viewport: { width: 1366, height: 900 },
      });
      if (actor) {
        await fillFields(page, { 'E-mail': actor.email, Password: TEST_PASSWORD });
        await clickButton(page, 'Sign in');
      }
      return page;
    });
  },
});
