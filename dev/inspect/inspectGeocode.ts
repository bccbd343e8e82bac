// TODO: implement.
export async function inspectGeocode(_point: string): Promise<object> {
  throw new Error('Not implemented');
}
