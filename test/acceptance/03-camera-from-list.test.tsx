import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestDevice } from 'test/helpers/testDevice';

describe('acceptance 3: camera from a list', () => {
  test("the picture appears under the chosen plant with coordinates and today's date", async () => {
    await renderApp(createTestDevice({ lat: 45.7163, lon: -121.7017 }));
    jest.setSystemTime(new Date(2027, 4, 9, 10, 42));
    await pressButton('Create a list');
    await enterText('Name', 'Ridge Walk');
    await pressButton('Create list');

    await pressButton('Camera');
    await enterText('Search plants', 'Aquilegia formosa');
    await pressButton('Add “Aquilegia formosa” as a new plant');
    await pressButton('Aquilegia formosa');
    await pressButton(/^Picture of Aquilegia formosa/);

    expect(screen.getByText('45.71630, -121.70170 · ±6 m')).toBeOnTheScreen();
    expect(screen.getByText('May 9, 2027 at 10:42 AM')).toBeOnTheScreen();
  });
});
