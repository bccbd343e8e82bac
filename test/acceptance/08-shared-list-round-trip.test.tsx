import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { listFilePaths } from 'test/helpers/testDevice';
import { createListContext } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';

describe('acceptance 8: shared list round trip', () => {
  test('a deleted list returns from its package with public markers, pictures and entries', async () => {
    const context = await createListContext();
    const { database, listId, host } = context;
    const entry = await createTestListPlant(database, listId, {
      scientificName: 'Aquilegia formosa',
      commonNames: ['western columbine'],
    });
    await createTestPicture(context, { listId, entryId: entry.id });
    await createTestMarker(database, listId, { title: 'Summit' });
    await createTestMarker(database, listId, { title: 'Orchids', visibility: 'private' });
    await renderApp(context);
    await pressButton(/^Ridge Walk/);
    await pressButton('Share');
    await pressButton('Share');

    await pressButton('More actions');
    await pressButton('Delete list');
    await pressControl('switch', /^Move pictures to Unassigned/);
    await pressButton('Delete list');
    expect(listFilePaths(context, '/documents')).toEqual([]);

    host.filesToPick.push(...host.sharedFiles);
    await pressButton(/^Import$/);
    await pressButton(/^Import a shared list/);
    await pressButton('Confirm');

    expect(screen.getByText('western columbine')).toBeOnTheScreen();
    expect(screen.getByText(/^Jun 13.* · 1 picture$/)).toBeOnTheScreen();
    expect(listFilePaths(context, '/documents/pictures')).toHaveLength(1);
    await pressControl('radio', 'Markers 1');
    expect(screen.getByText('Summit')).toBeOnTheScreen();
  });
});
