// TODO: implement.
import type { IncomingFiles } from '@/types/services/IncomingFiles';

export function createIncomingFilesAdapter(): IncomingFiles {
  return {
    subscribeToFiles() {
      throw new Error('Not implemented');
    },
  };
}
