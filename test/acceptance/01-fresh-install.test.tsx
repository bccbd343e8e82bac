import { screen } from '@testing-library/react-native';
import { renderApp } from 'test/helpers/renderApp';

describe('acceptance 1: fresh install, no data', () => {
  test('Home shows only Unassigned and "No lists yet"', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Unassigned' })).toHaveTextContent(/0 pictures/);
    expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen();
    expect(screen.getByText('0 of 3 free lists used')).toBeOnTheScreen();
  });
});
