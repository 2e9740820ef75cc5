import {
  act,
  fireEvent,
  getDefaultNormalizer,
  render,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import type { AppStore } from '../../src/store/appStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { fakePickers } from '../fakes/fakePickers';
import { flushAsyncWork, type LaunchOptions, launchStore, restartStore } from './store';

type Name = string | RegExp;

const normalizeSpaces = getDefaultNormalizer();

/** Runs `event` outside the UI, such as a clock change, and waits until the screen has updated. */
export async function simulateEvent<T>(event: () => T, durationMs = 0) {
  let result: Awaited<T>;
  await act(async () => {
    result = await event();
  });
  await act(() => flushAsyncWork(durationMs));
  return result!;
}

export async function advanceTimers(durationMs: number) {
  await simulateEvent(() => {}, durationMs);
}

async function renderApp(store: AppStore, services: FakeServices) {
  render(<App store={store} services={{ ...services, pickers: fakePickers }} />);
  await advanceTimers(0);
}

/** Launches the whole app on fakes, on a screen of 393 by 852 points. */
export async function launchApp({
  fontScale = 1,
  ...options
}: LaunchOptions & { fontScale?: number } = {}) {
  Dimensions.set({ window: { width: 393, height: 852, scale: 3, fontScale } });
  const { store, services } = await launchStore(options);
  await renderApp(store, services);
  return { store, services };
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  const store = await restartStore(services);
  await renderApp(store, services);
  return store;
}

export async function pressControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  await simulateEvent(() => {
    fireEvent.press(control);
  });
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

export async function openTab(title: 'Today' | 'History' | 'UV & Weather' | 'Settings') {
  await pressButton(new RegExp(`^${title}, tab`));
}

export async function enterText(label: Name, text: string) {
  await simulateEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Sets the value of an open wheel. */
export async function setWheelValue(name: Name, value: Date | number) {
  await simulateEvent(() => fireEvent(screen.getByRole('adjustable', { name }), 'change', value));
}

/** Returns the sentence that VoiceOver reads for the status card. */
export function getStatusText() {
  return normalizeSpaces(screen.getByRole('summary').props['aria-label']);
}

/** Returns the labels of the application rows on screen, each of which starts with a time. */
export function getApplicationRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^\d+:\d\d( [AP]M)?, / })
    .map(row => normalizeSpaces(row.props.accessibilityLabel));
}

/** Accepts every step of onboarding. */
export async function completeOnboarding() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Allow notifications');
  await pressButton(/^Remind me at/);
}
