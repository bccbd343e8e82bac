// TODO: implement.
import type { ShareSheet } from '@/types/services/ShareSheet';

export function createShareSheetAdapter(): ShareSheet {
  return {
    shareFiles() {
      throw new Error('Not implemented');
    },
  };
}
