import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createPlantList } from '@/systems/lists/PlantLists';

async function takePictureFromGallery() {
  const context = await createTestContext();
  await createPlantList(context.database, { name: 'Ridge Walk' });
  await renderApp(context);
  await pressControl('tab', 'Gallery');
  await pressButton('Camera');
  await pressControl('tab', 'Lists');
}

describe('acceptance 4: camera outside a list', () => {
  test('the picture appears in Unassigned', async () => {
    await takePictureFromGallery();

    expect(screen.getByRole('button', { name: /^Unassigned/ })).toHaveTextContent(
      /1 picture to file/
    );
  });

  test("labelling it and moving it to a list drops Unassigned's count by one", async () => {
    await takePictureFromGallery();

    await pressButton('Unassigned');
    await pressButton('Select pictures');
    await pressControl('checkbox', /^Unlabelled picture/);
    await pressButton('Label');
    await enterText('Search plants', 'Aquilegia formosa');
    await pressButton('Add “Aquilegia formosa” as a new plant');
    await pressButton('Select pictures');
    await pressControl('checkbox', /^Picture of Aquilegia formosa/);
    await pressButton('Move to list');
    await pressButton('Ridge Walk');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Unassigned/ })).toHaveTextContent(/0 pictures/);
    expect(screen.getByText('1 plant · 1 picture')).toBeOnTheScreen();
  });

  test('the banner after labelling moves the same picture', async () => {
    await takePictureFromGallery();
    for (const name of ['Unassigned', 'Select pictures', 'All', 'Label']) {
      await pressButton(name);
    }
    await enterText('Search plants', 'Aquilegia formosa');
    await pressButton('Add “Aquilegia formosa” as a new plant');

    await pressButton('Move');
    await pressButton('Ridge Walk');

    expect(screen.getByRole('alert')).toHaveTextContent('1 picture moved to Ridge Walk');
  });
});
