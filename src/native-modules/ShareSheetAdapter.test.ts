import Share from 'react-native-share';
import { createShareSheetAdapter } from '@/native-modules/ShareSheetAdapter';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true, message: 'com.apple.UIKit.activity.Mail' })),
}));

test('one file is shared as a single percent-encoded URL', async () => {
  const outcome = await createShareSheetAdapter().shareFiles(
    ['/cache/Ridge Walk.zip'],
    'application/zip'
  );

  expect(outcome).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Ridge%20Walk.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('several files are shared together', async () => {
  await createShareSheetAdapter().shareFiles(['/cache/a.csv', '/cache/b.csv'], 'text/csv');

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/a.csv', 'file:///cache/b.csv'],
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('a dismissed share sheet is reported as cancelled', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true, message: 'CANCELED' });

  expect(await createShareSheetAdapter().shareFiles(['/cache/a.csv'], 'text/csv')).toBe(
    'cancelled'
  );
});
