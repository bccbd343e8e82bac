import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker reports a dismissed dialog as a rejection. Rethrows any other `error`. */
export function convertCancellationToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
