// TODO: implement.
/** Returns a function that offers the ways to import a list. */
export function useImportMenu(): () => Promise<void> {
  return async () => undefined;
}
