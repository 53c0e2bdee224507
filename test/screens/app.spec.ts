import { TEST_LOGINS } from '../../dev/logins';
import { SAMPLE_CITY } from '../../dev/sampleCity/setting';
import {
  captureScreen,
  createLocationOptions,
  expect,
  expectTexts,
  findControl,
  performSteps,
  test,
  waitForActions,
} from '../support/browser';
import { SCENARIOS } from './scenarios';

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

for (const { name, login, steps, text } of SCENARIOS) {
  test(`screen ${name} renders accessibly`, async ({ openApp }, { project }) => {
    const page = await openApp(
      login && { email: TEST_LOGINS[login] },
      login === 'regular' ? createLocationOptions(SAMPLE_CITY.center) : {},
    );
    await performSteps(page, steps);

    await expectTexts(page, text);
    await waitForActions(page);
    await expect(findControl(page, 'Loading')).toHaveCount(0);
    if (project.name === 'screens-large-text') await enlargeText(page);
    await captureScreen(page, name);
  });
}
