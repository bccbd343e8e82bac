import { describeBackupSize, describeLastBackup } from '@/features/settings/backup/backupText';

test.each([
  [null, 'Never'],
  [new Date(2026, 5, 13, 0, 5).getTime(), 'Today'],
  [new Date(2026, 5, 12, 23, 55).getTime(), 'Yesterday'],
  [new Date(2026, 5, 10).getTime(), '3 days ago'],
  [new Date(2025, 2, 1).getTime(), 'Mar 1, 2025'],
])('lastBackupAt = %p reads %s', (lastBackupAt, expectedText) => {
  jest.useFakeTimers({ now: new Date(2026, 5, 13, 9) });

  expect(describeLastBackup(lastBackupAt)).toBe(expectedText);
});

test.each([
  [[0], 'One small zip file'],
  [[184e6], 'One zip file of about 184 MB'],
  [[1e9, 4e8], 'About 1.4 GB in 2 parts, saved one at a time. Keep Florula open.'],
])('parts of %j bytes read "%s"', (partSizes, expectedText) => {
  const parts = partSizes.map((sizeBytes) => ({ sizeBytes }));

  expect(describeBackupSize({ parts })).toBe(expectedText);
});
