import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { App } from '../../../apps/native/App';
import { createDeviceServices } from '../../../apps/native/src/device/deviceServices';
import { SUPPORT_EMAIL } from '../../../dev/addresses';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/logins';
import { SAMPLE_CITY } from '../../../dev/sampleCity/setting';

const { backend, disconnect } = globalThis.connectBackend(expect.getState().testPath);

beforeEach(() => {
  // Real listeners update state at any time, which cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(async () => {
  cleanup();
  await AsyncStorage.clear();
});
afterAll(disconnect);

function createInMemoryNotifier() {
  const handlers = new Set();
  return {
    register: () => () => {},
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliver: (message) => handlers.forEach((handler) => handler(message)),
  };
}

/** Renders the app with its real device parts, signed in to the sample city as `login`. */
export async function renderApp(
  login,
  { backendOverrides = () => ({}), deviceOverrides = {} } = {},
) {
  await (login
    ? backend.auth.signIn({ email: TEST_LOGINS[login], password: TEST_PASSWORD })
    : backend.auth.signOut());
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: login === 'regular' });
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: SAMPLE_CITY.center.lat, longitude: SAMPLE_CITY.center.lng },
  });

  const services = {
    // Writes are dropped, so that the sample city stays unchanged for the other suites.
    backend: { ...backend, writeDocument: async () => {}, ...backendOverrides(backend) },
    notifier: createInMemoryNotifier(),
    crashReporter: { report: jest.fn(async () => {}) },
    device: {
      ...createDeviceServices({ ios: 'ios-client', android: 'android-client' }),
      ...deviceOverrides,
    },
    settings: { linkUrl: 'https://links.jabstep.invalid', supportEmail: SUPPORT_EMAIL },
  };
  render(<App services={services} />);
  return services;
}

/** A step is the label of a control to press, or `{ field, text }` to type. */
export async function performSteps(steps) {
  for (const step of steps) {
    const [control] = await screen.findAllByLabelText(step.field ?? step);
    if (step.field) fireEvent.changeText(control, step.text);
    else fireEvent.press(control);
  }
}
