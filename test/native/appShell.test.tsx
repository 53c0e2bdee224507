import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { performSteps, renderApp } from './support/renderApp';

/** Returns backend overrides that apply `fields` to the signed-in player's document. */
function overridePlayer(fields) {
  return (backend) => ({
    watchDocument: (path, observer) =>
      backend.watchDocument(path, {
        ...observer,
        onData: (data) => observer.onData(data?.authSubject ? { ...data, ...fields } : data),
      }),
  });
}

function renderWithFaceUnlock(deviceLock) {
  return renderApp('rookie', {
    backendOverrides: overridePlayer({ faceUnlock: true }),
    deviceOverrides: { deviceLock },
  });
}

describe('face unlock', () => {
  const appStateListeners = new Set();
  beforeEach(() => {
    AppState.addEventListener = (_event, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    };
  });

  function emitAppState(state) {
    act(() => appStateListeners.forEach((listener) => listener(state)));
  }

  async function renderUnlockedOnce() {
    await renderWithFaceUnlock({
      isEnrolled: async () => true,
      authenticate: jest.fn(async () => false).mockResolvedValueOnce(true),
    });
    await screen.findByText('No games yet');
  }

  test('cannot lock out a device without an enrolment', async () => {
    await renderWithFaceUnlock({ isEnrolled: async () => false, authenticate: async () => false });
    expect(await screen.findByText('No games yet')).toBeOnTheScreen();
  });

  test('covers the app in the app switcher', async () => {
    await renderUnlockedOnce();
    emitAppState('inactive');
    expect(screen.queryByText('No games yet')).toBeNull();
  });

  test.each([
    [30, 'No games yet'],
    [61, 'Jabstep is locked'],
  ])('after %i s in the background shows "%s"', async (seconds, expectedText) => {
    await renderUnlockedOnce();
    emitAppState('background');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + seconds * 1000);
    emitAppState('active');
    clock.mockRestore();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('a render error is reported and offers a restart', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { crashReporter } = await renderApp('rival', {
    backendOverrides: overridePlayer({ friendIds: null }),
  });
  await performSteps(['Me']);
  expect(await screen.findByLabelText('Restart')).toBeOnTheScreen();
  expect(crashReporter.report).toHaveBeenCalledWith(expect.any(TypeError));
  consoleError.mockRestore();
});

test('a notification shows a toast that opens its subject', async () => {
  const { notifier } = await renderApp('regular');
  await screen.findByLabelText('Log game');
  act(() => notifier.deliver({ kind: 'game_logged', actorId: null, subjectId: 'queued-game' }));
  await performSteps(['View']);
  expect(await screen.findByText('Not here yet')).toBeOnTheScreen();
});
