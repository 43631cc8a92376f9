import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { DevApp } from '../dev/DevApp';
import { setSwitches, useSwitches, type Switches } from '../dev/switches';
import { createTestServices, setClock, type TestServices } from './createTestServices';
import { resetStores } from './resetStores';

const SETTLE_STEP_COUNT = 6;
const SETTLE_STEP_MS = 20;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending storage reads, requests and the renders that follow them finish. */
export async function waitUntilIdle() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTimers(SETTLE_STEP_MS);
}

async function applyChange(change: () => void) {
  act(change);
  await waitUntilIdle();
}

export async function launchApp(services = createTestServices()) {
  // Preferences that a test has just set must reach storage before the app reads it.
  await jest.advanceTimersByTimeAsync(0);
  render(<DevApp services={services} />);
  await waitUntilIdle();
  return services;
}

export async function restartApp(services: TestServices) {
  const switches = useSwitches.getState();
  screen.unmount();
  resetStores();
  setSwitches(switches);
  await launchApp(services);
}

export function changeSwitches(changes: Partial<Switches>) {
  return applyChange(() => setSwitches(changes));
}

export function changeAppState(state: AppStateStatus) {
  return applyChange(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Sends the app to the background, and brings it back at a later time. */
export async function resumeApp(time: string, date?: string) {
  await changeAppState('background');
  act(() => setClock(time, date));
  await changeAppState('active');
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export async function answerConfirmation(title: string, answer: string) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name: answer }));
  await waitUntilIdle();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function openTab(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await waitUntilIdle();
}

/** `station` names its operator too, as in "TRA Ruifang". */
export async function pickStation(controlName: string | RegExp, station: string) {
  await pressControl(controlName);
  await enterText('Search stations', station);
  await pressControl(new RegExp(`^${station},`));
}

export async function runSearch(from = 'TRA Ruifang', to = 'TRA Tainan') {
  await pickStation(/^From:/, from);
  await pickStation(/^To:/, to);
  await pressControl('Search');
}
