export interface Credit {
  name: string;
  /** What it provides, and its licence. */
  detail: string;
  url: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    name: 'GeoNames',
    detail: 'Place names, abridged · CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    name: 'Google Maps',
    detail: 'Map tiles · Google’s terms apply',
    url: 'https://www.google.com/help/terms_maps/',
  },
  { name: 'Lucide', detail: 'Icons · ISC licence', url: 'https://lucide.dev/license' },
];

export const SOFTWARE_CREDITS: Credit[] = [
  { name: 'React Native', detail: 'MIT licence', url: 'https://reactnative.dev' },
  { name: 'React Navigation', detail: 'MIT licence', url: 'https://reactnavigation.org' },
  {
    name: 'Legend State, List and Motion',
    detail: 'MIT licence',
    url: 'https://github.com/LegendApp',
  },
  {
    name: 'Reanimated and Gesture Handler',
    detail: 'MIT licence',
    url: 'https://github.com/software-mansion',
  },
  { name: 'NativeWind', detail: 'MIT licence', url: 'https://www.nativewind.dev' },
  { name: 'SQLite', detail: 'Public domain', url: 'https://sqlite.org' },
];
