// TODO: implement.
export async function inspectImport(_kind: 'csv' | 'herbarium', _path: string): Promise<object> {
  throw new Error('Not implemented');
}
