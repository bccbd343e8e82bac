import Share from 'react-native-share';
import { convertPathToUri } from '@/native-modules/fileUris';
import type { ShareSheet } from '@/types/services/ShareSheet';

export function createShareSheetAdapter(): ShareSheet {
  return {
    async shareFiles(paths, mimeType) {
      const { success } = await Share.open({
        ...getUrlOptions(paths.map(convertPathToUri)),
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}

/** On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND. */
function getUrlOptions(urls: string[]) {
  return urls.length === 1 ? { url: urls[0] } : { urls };
}
