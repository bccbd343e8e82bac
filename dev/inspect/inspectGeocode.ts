import { reverseGeocode } from '@/systems/geocoding/ReverseGeocoder';

export async function inspectGeocode(point: string): Promise<object> {
  const values = point.split(',');
  if (values.length !== 2 || values.some((value) => value.trim() === '')) {
    throw new Error(`point must be LAT,LON in decimal degrees, got "${point}"`);
  }
  return { placeLabel: await reverseGeocode(Number(values[0]), Number(values[1])) };
}
