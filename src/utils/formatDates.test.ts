import { formatDayRange, formatTakenAt } from '@/utils/formatDates';

test('a picture shows the date and time where it was taken', () => {
  const picture = { takenAt: Date.UTC(2026, 5, 13, 15, 5), utcOffsetMinutes: 540 };

  expect(formatTakenAt(picture)).toBe('June 14, 2026 at 12:05 AM');
});

test.each([
  ['2027-05-09', '2027-05-09', 'May 9'],
  ['2027-05-09', '2027-09-14', 'May 9 – Sep 14'],
  ['2026-05-09', '2026-09-14', 'May 9 – Sep 14, 2026'],
  ['2026-11-30', '2027-01-07', 'Nov 2026 – Jan 2027'],
])('the days %s to %s read "%s" in 2027', (firstDay, lastDay, expectedText) => {
  jest.useFakeTimers({ now: new Date(2027, 9, 1) });

  expect(formatDayRange(firstDay, lastDay)).toBe(expectedText);
});
