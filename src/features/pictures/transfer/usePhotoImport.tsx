// TODO: implement.
/** Returns a function that imports photos into the list, or into Unassigned without `listId`. */
export function usePhotoImport(_listId?: string): () => Promise<void> {
  return async () => undefined;
}
