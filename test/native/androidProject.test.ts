import { ANDROID_MAP_APPS } from '@/systems/markers/MapLinks';
import { palettes } from '@/theme/palettes';
import app from '../../app.json';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  findMatches,
  listBillingMethodNames,
  listFiles,
  readAdapterSources,
  readText,
  readXml,
} from './nativeProjects';

const [manifest] = readXml(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;

test('the manifest declares INTERNET and exactly the permissions that the adapters request', () => {
  const requestedNames = findMatches(readAdapterSources(), /(android\.permission\.\w+)/g);

  const declaredNames = manifest['uses-permission']
    .filter((permission) => permission.node !== 'remove')
    .map((permission) => permission.name);

  expect(declaredNames.sort()).toEqual([...requestedNames, 'android.permission.INTERNET'].sort());
});

test('the storage permission ends at Android 9', () => {
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.WRITE_EXTERNAL_STORAGE',
    maxSdkVersion: '28',
    node: 'replace',
  });
});

test.each(['application/zip', 'text/csv'])('"Open with" accepts %s', (mimeType) => {
  const viewFilter = application.activity[0]['intent-filter'].find(
    (filter) => filter.action[0].name === 'android.intent.action.VIEW'
  );

  expect(viewFilter.data).toEqual(expect.arrayContaining([{ scheme: 'content' }, { mimeType }]));
});

test('the manifest declares exactly the schemes that Open in maps queries', () => {
  const expectedIntents = ANDROID_MAP_APPS.map(({ queryScheme }) => ({
    action: [{ name: 'android.intent.action.VIEW' }],
    data: [{ scheme: queryScheme }],
  }));

  expect(manifest.queries).toEqual([{ intent: expectedIntents }]);
});

test('the Maps key comes from a manifest placeholder', () => {
  expect(application['meta-data']).toContainEqual({
    name: 'com.google.android.geo.API_KEY',
    value: expect.stringMatching(/^\$\{googleMapsApiKey\}$/),
  });
});

test('versionName is the version that About shows', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${app.version}"`);
});

test('react-native-print is patched to compile with the SDK of the app', () => {
  expect(readText('node_modules/react-native-print/android/build.gradle')).toContain(
    'compileSdkVersion rootProject.ext.compileSdkVersion'
  );
});

test('the module in the codegen package implements each method of the billing spec', () => {
  const packageDirectory = codegenConfig.android.javaPackageName.replaceAll('.', '/');
  const source = readText(`${ANDROID_SOURCE_DIRECTORY}/java/${packageDirectory}/BillingModule.kt`);

  expect(findMatches(source, /override fun (\w+)\(.*Promise\)/g)).toEqual(listBillingMethodNames());
});

test('each image that the manifest and the resources name exists', () => {
  const xml = listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/)
    .map((path) => readText(`${ANDROID_SOURCE_DIRECTORY}/${path}`))
    .join('\n');
  // Names that start with abc_ belong to AppCompat.
  const referencedNames = findMatches(xml, /@(?:mipmap|drawable)\/(?!abc_)(\w+)/g);

  const imagePaths = listFiles(`${ANDROID_SOURCE_DIRECTORY}/res`, /^(mipmap|drawable)/);

  expect(findMatches(imagePaths.join('\n'), /(\w+)\.(?:png|xml)/g)).toEqual(referencedNames);
});

test.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('%s has the colours of the %s theme', (directory, colorScheme) => {
  const { resources } = readXml(`${ANDROID_SOURCE_DIRECTORY}/res/${directory}/colors.xml`);

  expect(resources[0].color).toEqual([
    { name: 'surface', '#text': palettes[colorScheme].surface },
    { name: 'accent', '#text': palettes[colorScheme].accent },
  ]);
});
