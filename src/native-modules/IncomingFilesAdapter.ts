import { DocumentDirectoryPath, exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import { convertUriToPath } from '@/native-modules/fileUris';
import { receiveExternalFile, UNKNOWN_FILE_NAME } from '@/native-modules/receiveExternalFile';
import type { IncomingFile, IncomingFiles } from '@/types/services/IncomingFiles';
import { getFileName } from '@/utils/getFileName';
import { logError } from '@/utils/logError';

/** On Android, another app could use a file:// URI to name one of this app's private files. */
const ACCEPTED_SCHEME = Platform.OS === 'ios' ? 'file://' : 'content://';
/** A content URI can end in "primary:plants.csv", or in a bare id such as "msf:1042". */
const FILE_NAME_PATTERN = /[^/:]+\.\w+$/;

function getDisplayName(uri: string): string {
  const path = decodeURIComponent(uri.replace(/\?.*/, ''));
  return FILE_NAME_PATTERN.exec(path)?.[0] ?? UNKNOWN_FILE_NAME;
}

function createIncomingFile(uri: string): IncomingFile {
  return {
    async copyToDirectory(directory) {
      return { path: await receiveExternalFile(uri, directory), name: getDisplayName(uri) };
    },
  };
}

/** iOS copies each opened file to Documents/Inbox, where it stays if the app ends too early. */
async function deleteStaleInboxFiles(reportedUris: string[]) {
  const inboxDirectory = `${DocumentDirectoryPath}/Inbox`;
  if (!(await exists(inboxDirectory))) {
    return;
  }
  for (const { name, path } of await readDir(inboxDirectory)) {
    const reportedNames = reportedUris.map((uri) => getFileName(convertUriToPath(uri)).normalize());
    if (!reportedNames.includes(name.normalize())) {
      await unlink(path);
    }
  }
}

export function createIncomingFilesAdapter(): IncomingFiles {
  // getInitialURL repeats its URL on every call. MainActivity clears one that Android redelivers.
  let isLaunchUriRead = false;

  return {
    subscribeToFiles(listener) {
      const reportedUris: string[] = [];

      function reportUri(uri: string) {
        if (uri.startsWith(ACCEPTED_SCHEME)) {
          reportedUris.push(uri);
          listener(createIncomingFile(uri));
        }
      }

      async function reportLaunchUri() {
        const uri = await Linking.getInitialURL();
        if (uri && !reportedUris.includes(uri)) {
          reportUri(uri);
        }
        await deleteStaleInboxFiles(reportedUris);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => reportUri(url));
      if (!isLaunchUriRead) {
        isLaunchUriRead = true;
        reportLaunchUri().catch((error) => logError('reportLaunchUri', error));
      }
      return () => subscription.remove();
    },
  };
}
