import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from 'test/helpers/renderApp';
import { renderDictionary } from 'test/helpers/renderDictionary';

beforeEach(() => renderDictionary());

describe('a new entry', () => {
  beforeEach(() => pressButton('New entry'));

  test('needs a scientific name', async () => {
    await pressButton('Create entry');

    expect(screen.getByRole('alert')).toHaveTextContent('The scientific name is missing.');
  });

  test('is saved with every field', async () => {
    await enterText('Scientific name', 'Rosa nutkana');
    await enterText('Common name', 'Nootka rose');
    await pressButton('Add another name');
    await enterText('Common name 2', 'wild rose');
    await pressButton('Add another name');
    await enterText('Family', 'Rosaceae');
    await pressControl('checkbox', 'July');
    await pressControl('checkbox', 'May');
    await enterText('Description', 'Pink flowers.');
    await enterText('Habitat', 'Thickets');

    await pressButton('Create entry');

    expect(screen.getByText('Nootka rose, wild rose · Rosaceae')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blooms in May, July')).toBeOnTheScreen();
    expect(screen.getByText('Pink flowers.')).toBeOnTheScreen();
    expect(screen.getByText('Thickets')).toBeOnTheScreen();
  });

  test('with a known name leads to the existing entry', async () => {
    await enterText('Scientific name', 'aquilegia  FORMOSA');

    await pressButton('Create entry');

    expect(screen.getByRole('heading', { name: 'Aquilegia formosa' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Already in your dictionary');
  });

  test('with a known name can add its details to the existing entry', async () => {
    await enterText('Scientific name', 'Aquilegia formosa');
    await enterText('Common name', 'crimson columbine');

    await pressButton('Create entry');
    await pressButton('Add to that entry');

    expect(screen.getByText('western columbine, crimson columbine')).toBeOnTheScreen();
  });
});

describe('an existing entry', () => {
  beforeEach(async () => {
    await pressButton('Aquilegia formosa');
    await pressButton('Edit entry');
  });

  test('closes without a question when nothing has changed', async () => {
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Aquilegia formosa' })).toBeOnTheScreen();
  });

  test('can lose a common name', async () => {
    await pressButton('Add another name');
    await enterText('Common name 2', 'crimson columbine');

    await pressButton('Remove common name 1');
    await pressButton('Save changes');

    expect(screen.getByText('crimson columbine')).toBeOnTheScreen();
  });

  test('renamed onto another merges with it and shows the result', async () => {
    await enterText('Scientific name', 'Mentha × piperita');

    await pressButton('Save changes');
    await pressButton('Merge entries');

    expect(screen.getByRole('heading', { name: 'Mentha × piperita' })).toBeOnTheScreen();
    expect(screen.getByText('In 1 list')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('1 plant')).toBeOnTheScreen();
  });

  test('keeps the typed name when the merge is declined', async () => {
    await enterText('Scientific name', 'Mentha × piperita');

    await pressButton('Save changes');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Scientific name')).toHaveDisplayValue('Mentha × piperita');
  });
});
