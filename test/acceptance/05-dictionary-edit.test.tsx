import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createTestListPlant } from 'test/helpers/testRecords';
import { createPlantList } from '@/systems/lists/PlantLists';

const LIST_NAMES = ['Ridge Walk', 'Back Garden'];

describe('acceptance 5: dictionary edit', () => {
  test('a new common name shows in both lists that use the entry', async () => {
    const context = await createTestContext();
    for (const name of LIST_NAMES) {
      const { id } = await createPlantList(context.database, { name });
      await createTestListPlant(context.database, id, { scientificName: 'Lupinus latifolius' });
    }
    await renderApp(context);

    await pressControl('tab', 'Dictionary');
    await pressButton('Lupinus latifolius');
    await pressButton('Edit entry');
    await enterText('Common name', 'broadleaf lupine');
    await pressButton('Save changes');
    await pressButton('Back');
    await pressControl('tab', 'Lists');

    for (const name of LIST_NAMES) {
      await pressButton(name);
      expect(screen.getByRole('button', { name: 'Lupinus latifolius' })).toHaveTextContent(
        /broadleaf lupine/
      );
      await pressButton('Back');
    }
  });
});
