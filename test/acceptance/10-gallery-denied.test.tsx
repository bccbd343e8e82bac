import { screen } from '@testing-library/react-native';
import { openListMenu } from 'test/helpers/openListMenu';
import { pressButton } from 'test/helpers/renderApp';

async function copyAllWithoutAccess() {
  const context = await openListMenu(2, { gallery: 'denied' });
  await pressButton(/^Copy all pictures to gallery/);
  return context;
}

describe('acceptance 10: gallery access denied', () => {
  test('the Settings prompt appears and nothing is copied', async () => {
    const { host } = await copyAllWithoutAccess();

    expect(
      screen.getByRole('heading', { name: 'Allow photo access in Settings' })
    ).toBeOnTheScreen();
    expect(host.galleryFiles).toEqual([]);
  });

  test('its button opens Settings', async () => {
    const { host } = await copyAllWithoutAccess();

    await pressButton('Open Settings');

    expect(host.appSettingsOpenCount).toBe(1);
  });

  test('copying works once access is granted', async () => {
    const { host, device$ } = await copyAllWithoutAccess();
    await pressButton('Open Settings');
    device$.gallery.set('granted');

    await pressButton('More actions');
    await pressButton(/^Copy all pictures to gallery/);

    expect(host.galleryFiles).toHaveLength(2);
  });
});
