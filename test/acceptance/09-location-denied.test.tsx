import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestDevice } from 'test/helpers/testDevice';

describe('acceptance 9: location denied', () => {
  beforeEach(async () => {
    await renderApp(createTestDevice({ location: 'denied' }));
    await pressButton('Camera');
  });

  test('a banner says that the picture has no location', () => {
    expect(screen.getByRole('alert', { name: 'Saved without a location' })).toHaveTextContent(
      /Location access is off/
    );
  });

  test('the picture is saved with "No location"', async () => {
    await pressButton('Unassigned');
    await pressButton(/^Unlabelled picture/);

    expect(screen.getByText('No location')).toBeOnTheScreen();
  });
});
