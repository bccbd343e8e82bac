import { fireEvent, screen } from '@testing-library/react-native';
import { renderMarkerView } from 'test/helpers/markerScreens';
import { pressButton, pressControl } from 'test/helpers/renderApp';

const MARKERS = [{ title: 'Seep', visibility: 'private' }, { title: 'Gate' }, { title: 'Bridge' }];

test('only a private marker has the Private badge', async () => {
  await renderMarkerView(MARKERS);

  expect(screen.getByRole('button', { name: /Seep/ })).toHaveTextContent(/Private/);
  expect(screen.getByRole('button', { name: /Gate/ })).not.toHaveTextContent(/Private/);
});

test('All also selects the markers that have not been scrolled to', async () => {
  await renderMarkerView(Array.from({ length: 70 }, () => ({})));

  await pressButton('Select');
  await pressButton('All');
  await pressButton('Make private');

  expect(screen.getByText('70 markers · 70 private')).toBeOnTheScreen();
});

test.each([
  ['Make public', '3 markers'],
  ['Cancel', '3 markers · 1 private'],
])('answering Make public with "%s" leaves "%s"', async (answer, expectedSummary) => {
  await renderMarkerView(MARKERS);
  await pressButton('Select');
  await pressControl('checkbox', /Seep/);

  await pressButton('Make public');
  await pressButton(answer);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('a long press starts a selection that can be deleted', async () => {
  await renderMarkerView(MARKERS);
  fireEvent(screen.getByRole('button', { name: /Gate/ }), 'longPress');
  await pressControl('checkbox', /Bridge/);

  await pressButton('Delete');
  await pressButton('Delete 2 markers');

  expect(screen.getByText('1 marker · 1 private')).toBeOnTheScreen();
});
