import { screen } from '@testing-library/react-native';
import { pressButton } from 'test/helpers/renderApp';
import { renderDictionary } from 'test/helpers/renderDictionary';

test('the links open addresses with the name encoded', async () => {
  const { host } = await renderDictionary();
  await pressButton('Mentha × piperita');

  await pressButton('Image search');
  await pressButton('Encyclopedia');

  expect(host.openedUrls).toEqual([
    'https://www.google.com/search?tbm=isch&q=Mentha%20%C3%97%20piperita',
    'https://en.wikipedia.org/w/index.php?search=Mentha%20%C3%97%20piperita',
  ]);
});

test('offline, a link says Offline and opens nothing', async () => {
  const { host } = await renderDictionary({ network: 'offline' });
  await pressButton('Mentha × piperita');

  await pressButton('Image search');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
  expect(host.openedUrls).toEqual([]);
});

test('the entry shows its lists and pictures', async () => {
  await renderDictionary();

  await pressButton('Aquilegia formosa');

  expect(screen.getByRole('button', { name: 'Ridge Walk' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Picture 1 of Aquilegia formosa' })).toBeOnTheScreen();
});

test('deleting an entry in use shows where it is used', async () => {
  await renderDictionary();
  await pressButton('Aquilegia formosa');

  await pressButton('More actions');
  await pressButton('Delete entry');

  expect(screen.getByLabelText('This entry is in use')).toHaveTextContent(/Ridge Walk1 picture/);
});

test('an unused entry is deleted after confirmation', async () => {
  await renderDictionary();
  await pressButton('Mentha × piperita');

  await pressButton('More actions');
  await pressButton('Delete entry');
  await pressButton('Delete entry');

  expect(screen.getByText('1 plant')).toBeOnTheScreen();
});

test('Add to a list adds the plant to the chosen list', async () => {
  await renderDictionary();
  await pressButton('Mentha × piperita');

  await pressButton('Add to a list');
  await pressButton('Ridge Walk');

  expect(screen.getByText('In 1 list')).toBeOnTheScreen();
});
