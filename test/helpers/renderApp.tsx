import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { addFakeViews } from '../../dev/fakes/FakeViews';
import { createTestDevice } from './testDevice';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
/** Each step renders once. A screen needs several: its record, then its rows, then their layout. */
const SETTLE_STEP_COUNT = 6;
const SETTLE_STEP_MS = 50;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending queries, renders and sheet animations on the fake clock. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

/**
 * Launches the whole app on `device`, on a fake clock. The app opens its own connection, so a
 * `database` that was used to arrange the test does not see the app's changes.
 */
export async function renderApp(device = createTestDevice()) {
  jest.useFakeTimers({ now: Date.now() });
  addFakeViews(device.services, device.device$);
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={device.services} />
    </SafeAreaProvider>
  );
  await settleApp();
  return device;
}

/** Launches the app as a new process would, with a new `Services` object. */
export function restartApp(device) {
  screen.unmount();
  device.services = { ...device.services };
  return renderApp(device);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}
