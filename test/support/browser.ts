import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/logins';

export { expect };

// Chromium logs every failed request, and refusals and offline periods are part of the journeys.
const EXPECTED_CONSOLE_ERRORS = /^Failed to load resource|Could not reach Cloud Firestore backend/;

/** Finds a visible control by its accessible label. A string must match exactly. */
export function findControl(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function findText(page, text) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .first();
}

/** Taps the first match within the open sheet, or on the screen if no sheet is open. */
export async function tapControls(page, ...labels) {
  for (const label of labels) {
    await findControl(page, label)
      .and(page.locator('[aria-modal] *, body:not(:has([aria-modal])) *'))
      .and(page.locator(':not([role="radiogroup"])'))
      .first()
      .click();
  }
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await findControl(page, label).last().fill(text);
}

/** A step is the label of a control to tap, or `{ field, text }` to type. */
export async function performSteps(page, steps) {
  for (const step of steps)
    await (step.field ? fillFields(page, { [step.field]: step.text }) : tapControls(page, step));
}

export async function expectTexts(page, ...texts) {
  for (const text of texts) await expect(findText(page, text)).toBeVisible();
}

export async function expectControls(page, ...labels) {
  for (const label of labels) await expect(findControl(page, label).first()).toBeVisible();
}

export async function signIn(page, email, password = TEST_PASSWORD) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await tapControls(page, 'Sign in');
}

/** Taps a control that opens the share sheet's stand-in, and returns the shared text. */
export async function readSharedText(page, label) {
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await tapControls(page, label);
  return sharedText;
}

const pendingActionsByPage = new WeakMap();

function trackPendingActions(page) {
  const pendingActions = new Set();
  pendingActionsByPage.set(page, pendingActions);
  page.on('request', (request) => request.url().endsWith('/api') && pendingActions.add(request));
  page.on('requestfinished', (request) => pendingActions.delete(request));
  page.on('requestfailed', (request) => pendingActions.delete(request));
}

export async function waitForActions(page) {
  await expect.poll(() => pendingActionsByPage.get(page).size, { intervals: [50] }).toBe(0);
}

/** Writes `.output/screens/{project}/{name}.png` and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await page.screenshot({
    path: `.output/screens/${baseTest.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations.filter(({ impact }) =>
    ['serious', 'critical'].includes(impact),
  );
  expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

export const test = baseTest.extend({
  /**
   * Opens a page in a new browser context, signed in to the app as `actor` unless that is `null`.
   * The test fails if any page that it opened logs an error.
   */
  async openApp({ browser }, provide) {
    const contexts = [];
    const errors = [];
    await provide(
      async (actor, { path = '/', customBrowser = browser, ...contextOptions } = {}) => {
        const context = await customBrowser.newContext({
          reducedMotion: 'reduce',
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        trackPendingActions(page);
        page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
        page.on('console', (message) => {
          if (message.type() === 'error' && !EXPECTED_CONSOLE_ERRORS.test(message.text()))
            errors.push(message.text());
        });
        await page.goto(path);
        if (actor) {
          await signIn(page, actor.email);
          await expect(findControl(page, 'Continue with Google')).toBeHidden();
        }
        return page;
      },
    );
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});

export function createLocationOptions({ lat, lng }) {
  return { geolocation: { latitude: lat, longitude: lng }, permissions: ['geolocation'] };
}
