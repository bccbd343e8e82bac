import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { pressButton, renderApp } from 'test/helpers/renderApp';
import { createListContext } from 'test/helpers/testExports';
import { createTestMarker } from 'test/helpers/testRecords';

describe('acceptance 6: private marker on export', () => {
  test('the GPX file has the 2 public waypoints, and the summary counts the private one', async () => {
    const context = await createListContext();
    const { database, listId, host } = context;
    await createTestMarker(database, listId, { title: 'Parking' });
    await createTestMarker(database, listId, { title: 'Summit' });
    await createTestMarker(database, listId, { title: 'Orchids', visibility: 'private' });
    await renderApp(context);
    await pressButton(/^Ridge Walk/);
    await pressButton('More actions');

    await pressButton(/^Export GPX/);
    expect(screen.getByText('1 private marker excluded')).toBeOnTheScreen();
    await pressButton('Export GPX');

    const gpx = Buffer.from(host.sharedFiles[0].bytes).toString();
    expect(gpx.match(/<wpt /g)).toHaveLength(2);
    expect(gpx).not.toContain('Orchids');
  });
});
