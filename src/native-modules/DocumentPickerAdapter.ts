// TODO: implement.
import type { DocumentPicker } from '@/types/services/DocumentPicker';

export function createDocumentPickerAdapter(): DocumentPicker {
  return {
    pickDocument() {
      throw new Error('Not implemented');
    },
  };
}
