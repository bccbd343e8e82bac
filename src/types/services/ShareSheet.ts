export interface ShareSheet {
  /** Android can only share files that are below the cache directory. */
  shareFiles(paths: string[], mimeType: string): Promise<'shared' | 'cancelled'>;
}
