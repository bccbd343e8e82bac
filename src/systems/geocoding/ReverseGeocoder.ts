// TODO: implement.
export async function reverseGeocode(_lat: number, _lon: number): Promise<string | null> {
  return null;
}
