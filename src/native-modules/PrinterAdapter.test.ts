import NativePrinter from 'react-native-print';
import { createPrinterAdapter } from '@/native-modules/PrinterAdapter';

jest.mock('react-native-print', () => ({
  __esModule: true,
  default: { print: jest.fn(async ({ jobName }) => jobName) },
}));

test('the page and the job name go to the default export of the library', async () => {
  await createPrinterAdapter().printHtml('<h1>Ridge Walk</h1>', 'Ridge Walk');

  expect(NativePrinter.print).toHaveBeenCalledWith({
    html: '<h1>Ridge Walk</h1>',
    jobName: 'Ridge Walk',
  });
});
