import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import App from '@/App';
import { createFakeApi } from '../fakeApi';
import { buildMember, ORGANISATION } from '../fakeOperations/accounts';
import { createFakeServices } from './createFakeServices';
import { validateResponses } from './validateResponses';

export const TABLET = { width: 1280, height: 800 };
export const PORTRAIT_TABLET = { width: 800, height: 1280 };
export const PHONE = { width: 390, height: 844 };
/** A Saturday, 15:40 in Europe/Berlin. */
const NOW = '2027-01-09T14:40:00Z';
export const TODAY = '2027-01-09';

/** Each round lets React commit, which can start the next request. */
const FLUSH_ROUND_COUNT = 4;

function setWindowSize(windowSize) {
  Dimensions.set({ window: { scale: 2, fontScale: 1, ...windowSize } });
}

/** Advances the fake clock until the pending requests and renders have finished. */
export async function flushUpdates(elapsedMs = 100) {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() =>
      jest.advanceTimersByTimeAsync(elapsedMs / FLUSH_ROUND_COUNT),
    );
  }
}

/**
 * Starts the whole app on fake services and fake timers, signed in as `member`. `responses`
 * and the remaining options (`stores`, ...) go to `createFakeApi`. Each function of the returned
 * `api` is a Jest mock. AsyncStorage keeps its content within a test, as across a restart.
 */
export async function renderApp({
  member = buildMember(),
  isSignedIn = true,
  isOffline = false,
  windowSize = TABLET,
  locale = 'en-GB',
  now = NOW,
  responses,
  services: serviceOverrides,
  ...entities
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  setWindowSize(windowSize);
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  NetInfo.addEventListener.mockImplementation(listener => {
    listener({ isConnected: !isOffline });
    return () => {};
  });

  const state = { member, organisation: ORGANISATION, ...entities };
  const api = validateResponses(createFakeApi(state, responses));
  const session = isSignedIn
    ? { token: 'token-1', member, organisation: state.organisation }
    : null;
  const services = {
    ...createFakeServices({ apiClient: api, session, locale }),
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await flushUpdates();
  return { api, services, state };
}

export async function setOffline(isOffline) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => listener({ isConnected: !isOffline }));
  await flushUpdates();
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
  await flushUpdates();
}

export async function resizeWindow(windowSize) {
  act(() => setWindowSize(windowSize));
  await flushUpdates();
}

/** Presses the control with this accessible name: the last one, since dialogs come last. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Answers the open date or time picker. */
export async function pickDateTime(value) {
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await flushUpdates();
}
