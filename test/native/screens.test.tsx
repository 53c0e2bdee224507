import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../screens/scenarios';
import { performSteps, renderApp } from './support/renderApp';

test.each(SCENARIOS)('screen $name renders', async ({ login, steps, text }) => {
  const { crashReporter } = await renderApp(login);
  await performSteps(steps);
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  expect(crashReporter.report).not.toHaveBeenCalled();
});
