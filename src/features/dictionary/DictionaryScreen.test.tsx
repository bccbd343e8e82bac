import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from 'test/helpers/renderApp';
import { renderDictionary } from 'test/helpers/renderDictionary';

beforeEach(() => renderDictionary());

test('entries are counted and listed under letter headers', () => {
  expect(screen.getByText('2 plants')).toBeOnTheScreen();
  expect(screen.getByText('A')).toBeOnTheScreen();
  expect(screen.getByText('M')).toBeOnTheScreen();
});

test('In bloom now keeps the entries that bloom this month', async () => {
  await pressControl('radio', 'In bloom now');

  expect(screen.getByRole('button', { name: 'Aquilegia formosa' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mentha × piperita' })).toBeNull();
});

test('a misspelled name gets a suggestion', async () => {
  await enterText('Search the dictionary', 'aquilega');

  expect(screen.getByText('Did you mean')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Aquilegia formosa' })).toBeOnTheScreen();
});

test('a search without a match starts a new entry from its text', async () => {
  await enterText('Search the dictionary', 'quercus garryana');

  await pressButton('Create an entry');

  expect(screen.getByLabelText('Scientific name')).toHaveDisplayValue('Quercus garryana');
});
