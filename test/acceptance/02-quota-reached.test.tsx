import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from 'test/helpers/renderApp';

async function submitListForm(name) {
  await enterText('Name', name);
  await pressButton('Create list');
  await pressButton('Back');
}

describe('acceptance 2: quota reached', () => {
  beforeEach(async () => {
    await renderApp();
    for (const name of ['Ridge Walk', 'Back Garden', 'Creek Survey']) {
      await pressButton(/^(Create a list|New list)/);
      await submitListForm(name);
    }
    await pressButton('Creek Survey');
    await pressButton('More actions');
    await pressButton('Delete list');
    await pressButton('Delete list');
    await pressButton(/^New list/);
  });

  test('New list opens Upgrade although a list was deleted', () => {
    expect(screen.getByRole('heading', { name: 'A list for every place' })).toBeOnTheScreen();
    expect(screen.getByText(/You have used your 3 free lists/)).toBeOnTheScreen();
  });

  test('after the purchase, a list is created and the quota badge is gone', async () => {
    await pressButton('Unlock for $4.99');
    await submitListForm('Alpine Meadow');

    expect(screen.getByRole('button', { name: 'Alpine Meadow' })).toBeOnTheScreen();
    expect(screen.queryByText(/free lists used/)).not.toBeOnTheScreen();
  });
});
