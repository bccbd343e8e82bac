import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, settleApp } from 'test/helpers/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Create a list');
});

test('an empty name shows an error', async () => {
  await pressButton('Create list');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the list a name.');
});

test('a double tap creates one list', async () => {
  await enterText('Name', 'Ridge Walk');
  const button = screen.getByRole('button', { name: 'Create list' });

  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
  await pressButton('Back');

  expect(screen.getByText('1 of 3 free lists used')).toBeOnTheScreen();
});

test('Keep editing retains the typed text', async () => {
  await enterText('Name', 'Ridge Walk');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge Walk');
});

test('Discard leaves without creating a list', async () => {
  await enterText('Name', 'Ridge Walk');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen();
});

test('a new name shows on List Detail after saving', async () => {
  await enterText('Name', 'Ridge Walk');
  await pressButton('Create list');
  await pressButton('More actions');
  await pressButton('Edit list');

  await enterText('Name', 'Summit Loop');
  await pressButton('Save changes');

  expect(screen.getByRole('heading', { name: 'Summit Loop' })).toBeOnTheScreen();
});
