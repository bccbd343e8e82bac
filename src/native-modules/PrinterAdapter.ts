// TODO: implement.
import type { Printer } from '@/types/services/Printer';

export function createPrinterAdapter(): Printer {
  return {
    printHtml() {
      throw new Error('Not implemented');
    },
  };
}
