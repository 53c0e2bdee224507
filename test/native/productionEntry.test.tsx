import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../apps/native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('expo-constants', () => {
  const envFile = jest.requireActual('node:fs').readFileSync('.ci/build.env', 'utf8');
  Object.assign(process.env, jest.requireActual('node:util').parseEnv(envFile));
  const createConfig = jest.requireActual('../../apps/native/app.config').default;
  const expoConfig = createConfig({
    config: jest.requireActual('../../apps/native/app.json').expo,
  });
  return { ...jest.requireActual('expo-constants'), __esModule: true, default: { expoConfig } };
});

test('the production entry boots to Sign-in on the release config', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  expect(await screen.findByLabelText('Continue with Google')).toBeOnTheScreen();
});
