import { chunk, partition } from 'es-toolkit';
import { TEST_LOGINS } from '../../dev/logins';
import { SAMPLE_CITY } from '../../dev/sampleCity/setting';
import {
  captureScreen,
  createLocationOptions,
  expect,
  expectTexts,
  findControl,
  performSteps,
  tapControls,
  test,
  waitForActions,
} from '../support/browser';
import { SCENARIOS } from './scenarios';

const SCENARIOS_PER_PAGE = 10;

function isLargeTextRun() {
  return test.info().project.name === 'screens-large-text';
}

/** Approximates a phone's 200% text setting, with the caps that the Text component applies. */
function enlargeText(page) {
  return page.evaluate(() => {
    const measuredElements = [
      ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
    ].map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
        isIcon: fontFamily.includes('material'),
      };
    });
    for (const { element, fontSize, lineHeight, isIcon } of measuredElements) {
      if (isIcon || fontSize >= 60 || element.closest('[aria-hidden]')) continue;
      const bodyScale = element.closest('[role="tab"]') ? 1.1 : 2;
      const scale = fontSize >= 18 ? 1.25 : bodyScale;
      Object.assign(element.style, {
        fontSize: `${fontSize * scale}px`,
        lineHeight: `${lineHeight * scale}px`,
      });
    }
  });
}

async function captureScenario(page, { name, steps, text }) {
  await performSteps(page, steps);
  await expectTexts(page, text);
  await waitForActions(page);
  await expect(findControl(page, 'Loading')).toHaveCount(0);
  if (isLargeTextRun()) await enlargeText(page);
  await captureScreen(page, name);
}

async function returnHome(page) {
  // Enlarged text cannot be undone in place.
  if (isLargeTextRun()) return page.reload();
  await expect(async () => {
    await tapControls(page, /^(Close|Back|Home)$/);
    if (await findControl(page, 'Discard').isVisible()) await tapControls(page, 'Discard');
    expect(await findControl(page, 'QR code').isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
}

// Starting the app costs more than most scenarios, so those of the main login share a page.
const [sharedScenarios, separateScenarios] = partition(
  SCENARIOS,
  ({ login }) => login === 'regular',
);

for (const scenarios of [
  ...chunk(sharedScenarios, SCENARIOS_PER_PAGE),
  ...chunk(separateScenarios, 1),
]) {
  const [{ login }] = scenarios;
  test(`renders accessibly: ${scenarios.map(({ name }) => name).join(', ')}`, async ({
    openApp,
  }) => {
    const page = await openApp(
      login && { email: TEST_LOGINS[login] },
      login === 'regular' ? createLocationOptions(SAMPLE_CITY.center) : {},
    );
    for (const [index, scenario] of scenarios.entries()) {
      if (index > 0) await returnHome(page);
      await test.step(scenario.name, () => captureScenario(page, scenario));
    }
  });
}
