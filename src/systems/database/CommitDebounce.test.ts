import { createTestDatabase } from 'test/helpers/testDevice';
import { debounceCommitsWhileHidden } from '@/systems/database/CommitDebounce';

const BOTH_TABLES = ['quota', 'entitlement'];

/** Subscribes on behalf of a screen, then makes one commit to each of `BOTH_TABLES`. */
async function commitTwice({ isFocused }) {
  const database = await createTestDatabase();
  const screen = { isFocused: () => isFocused, addListener: jest.fn(() => jest.fn()) };
  const notifications = [];
  const unsubscribe = debounceCommitsWhileHidden(database, screen).subscribeToCommits((names) =>
    notifications.push(names)
  );
  for (const tableName of BOTH_TABLES) {
    await database.runTransaction((transaction) =>
      transaction.executeStatement(`UPDATE ${tableName} SET id = 1`)
    );
  }
  const [, emitFocus] = screen.addListener.mock.lastCall;
  return { notifications, emitFocus, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

test('a focused screen is notified of each commit', async () => {
  const { notifications } = await commitTwice({ isFocused: true });

  expect(notifications).toEqual([['quota'], ['entitlement']]);
});

test('a hidden screen is notified once when commits pause', async () => {
  const { notifications } = await commitTwice({ isFocused: false });

  jest.advanceTimersByTime(1500);

  expect(notifications).toEqual([['quota', 'entitlement']]);
});

test('a hidden screen is notified as soon as it gains focus', async () => {
  const { notifications, emitFocus } = await commitTwice({ isFocused: false });

  emitFocus();

  expect(notifications).toEqual([['quota', 'entitlement']]);
});

test('unsubscribing cancels a pending notification', async () => {
  const { notifications, unsubscribe } = await commitTwice({ isFocused: false });

  unsubscribe();
  jest.advanceTimersByTime(1500);

  expect(notifications).toEqual([]);
});
