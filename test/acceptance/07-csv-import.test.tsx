import { screen } from '@testing-library/react-native';
import { queueImportFile } from 'test/helpers/importFiles';
import { pressButton, renderApp } from 'test/helpers/renderApp';

const CSV = `scientific_name,common_name
Aquilegia formosa,western columbine
Lupinus latifolius,broadleaf lupine
,avalanche lily
Castilleja miniata,scarlet paintbrush
Trillium ovatum,western trillium
`;

describe('acceptance 7: CSV import with errors', () => {
  beforeEach(async () => {
    queueImportFile(await renderApp(), CSV, 'meadow.csv');
    await pressButton('Import');
    await pressButton(/^Import CSV/);
  });

  test('the review shows 4 valid rows and 1 error', async () => {
    expect(await screen.findByLabelText('4 valid rows')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 error')).toBeOnTheScreen();
    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('The scientific name is missing.')).toBeOnTheScreen();
  });

  test('after Confirm, the list has 4 plants', async () => {
    await pressButton('Confirm');

    expect(await screen.findByRole('button', { name: /^Trillium ovatum/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Plants 4' })).toBeOnTheScreen();
    expect(screen.queryByText('Review import')).not.toBeOnTheScreen();
  });
});
