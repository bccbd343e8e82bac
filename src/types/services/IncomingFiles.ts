// TODO: implement.
export interface IncomingFiles {
  subscribeToFiles(listener: (uri: string) => void): () => void;
}
