// The named exports that the package declares do not exist at run time.
import NativePrinter from 'react-native-print';
import type { Printer } from '@/types/services/Printer';

export function createPrinterAdapter(): Printer {
  return {
    async printHtml(html, jobName) {
      await NativePrinter.print({ html, jobName });
    },
  };
}
