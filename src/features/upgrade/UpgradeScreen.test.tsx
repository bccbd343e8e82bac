import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime, pressButton, renderApp, settleApp } from 'test/helpers/renderApp';
import { createTestContext, createTestDevice } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import { createPlantList } from '@/systems/lists/PlantLists';

async function openUpgrade(state) {
  const device = await renderApp(createTestDevice(state));
  await pressButton('Settings');
  await pressButton('Upgrade');
  return device;
}

async function setDeviceState({ device$ }, state) {
  act(() => {
    device$.assign(state);
  });
  await settleApp();
}

function getAlert(name) {
  return screen.getByRole('alert', { name });
}

test('the button is busy until the price has loaded', async () => {
  await openUpgrade({ purchase: 'slow' });
  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();

  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeEnabled();
});

test('a purchase returns to the previous screen', async () => {
  await openUpgrade({ purchase: 'success' });

  await pressButton('Unlock for $4.99');

  expect(getAlert('Unlimited lists unlocked')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByText('Purchased. Thank you!')).toBeOnTheScreen();
});

test('a purchase during "Move to list" continues with the new list', async () => {
  const context = await createTestContext();
  for (const name of ['Garden', 'Meadow', 'Creek']) {
    await createPlantList(context.database, { name });
  }
  await createTestPicture(context);
  await renderApp(context);
  for (const name of ['Unassigned', 'Select pictures', 'All', 'Move to list', 'New list']) {
    await pressButton(name);
  }

  await pressButton(/^Unlock/);

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('a double tap starts one purchase', async () => {
  const { services } = await openUpgrade({ purchase: 'cancelled' });
  jest.spyOn(services.billing, 'purchase');
  const button = screen.getByRole('button', { name: 'Unlock for $4.99' });

  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();

  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

describe('a slow purchase', () => {
  beforeEach(async () => {
    await openUpgrade({ purchase: 'slow' });
    await advanceTime(2000);
    await pressButton('Unlock for $4.99');
    await advanceTime(4000);
  });

  test('shows progress and disables Restore', () => {
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    expect(getAlert('The store is taking a while')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test('completes after the user has closed Upgrade', async () => {
    await pressButton('Close');
    await advanceTime(4000);
    await settleApp();

    expect(screen.getByText('Purchased. Thank you!')).toBeOnTheScreen();
  });
});

test('a cancelled purchase says that nothing was charged', async () => {
  await openUpgrade({ purchase: 'cancelled' });

  await pressButton('Unlock for $4.99');

  expect(getAlert('Cancelled')).toHaveTextContent(/You have not been charged/);
  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeEnabled();
});

test('a purchase that awaits approval unlocks once it is approved', async () => {
  const device = await openUpgrade({ purchase: 'pending' });
  await pressButton('Unlock for $4.99');
  expect(getAlert('Awaiting approval')).toBeOnTheScreen();

  await setDeviceState(device, { purchase: 'approved' });

  expect(screen.getByText('Purchased. Thank you!')).toBeOnTheScreen();
});

test('"Offline" is replaced by the price when the connection returns', async () => {
  const device = await openUpgrade({ network: 'offline' });
  expect(getAlert('Offline')).toBeOnTheScreen();

  await setDeviceState(device, { network: 'online' });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeEnabled();
});

test('Try again loads the price after the store was unavailable', async () => {
  const device = await openUpgrade({ purchase: 'unavailable' });
  expect(getAlert('Store unavailable')).toBeOnTheScreen();
  await setDeviceState(device, { purchase: 'success' });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Unlock for $4.99' })).toBeEnabled();
});

test.each([
  ['success', 'Nothing to restore'],
  ['owned', 'Unlimited lists unlocked'],
])('Restore with purchase = %s shows "%s"', async (purchase, expectedTitle) => {
  await openUpgrade({ purchase });

  await pressButton('Restore purchase');

  expect(getAlert(expectedTitle)).toBeOnTheScreen();
});

test('a purchase that completed while the app was closed unlocks at launch, without a restore', async () => {
  const device = createTestDevice({ purchase: 'approved' });
  jest.spyOn(device.services.billing, 'restore');

  await renderApp(device);

  expect(getAlert('Unlimited lists unlocked')).toBeOnTheScreen();
  expect(screen.queryByText(/free lists used/)).not.toBeOnTheScreen();
  expect(device.services.billing.restore).not.toHaveBeenCalled();
});

test('a purchase that completed in the background unlocks on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { services } = await renderApp();
  await services.billing.purchase();

  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener('active');
  }
  await settleApp();

  expect(getAlert('Unlimited lists unlocked')).toBeOnTheScreen();
});
