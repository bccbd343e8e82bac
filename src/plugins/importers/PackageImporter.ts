// TODO: implement.
export const packageImporter = {
  kind: 'shared' as const,
  readDraft(): never {
    throw new Error('Not implemented');
  },
};
