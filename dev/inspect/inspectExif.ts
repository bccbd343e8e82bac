// TODO: implement.
export async function inspectExif(_path: string): Promise<object> {
  throw new Error('Not implemented');
}
