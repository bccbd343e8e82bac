/** Replaces the device's geocoder with a Jest mock that returns `placeLabel`, and returns it. */
export function installFakeGeocoder({ services }, placeLabel = 'Near Testville') {
  services.reverseGeocode = jest.fn(async () => placeLabel);
  return services.reverseGeocode;
}
