import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import xcode from 'xcode';
import { IOS_MAP_APPS } from '@/systems/markers/MapLinks';
import app from '../../app.json';
import { codegenConfig } from '../../package.json';
import {
  findMatches,
  listBillingMethodNames,
  listFiles,
  readAdapterSources,
  readPlist,
  readText,
} from './nativeProjects';

const ASSET_DIRECTORY = 'ios/Florula/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Florula/Info.plist');
const project = xcode.project('ios/Florula.xcodeproj/project.pbxproj').parseSync();

function listBuildPhaseFileNames(buildPhase) {
  return buildPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];
    return basename(project.pbxFileReferenceSection()[fileRef].path);
  });
}

test('the target compiles every native source file', () => {
  const expectedNames = listFiles('ios/Florula', /\.(swift|mm?)$/).map((path) => basename(path));

  const compiledNames = listBuildPhaseFileNames(project.pbxSourcesBuildPhaseObj());

  expect(compiledNames.sort()).toEqual(expectedNames.sort());
});

test('the target bundles the launch screen, the assets and the privacy manifest', () => {
  expect(listBuildPhaseFileNames(project.pbxResourcesBuildPhaseObj())).toEqual([
    'LaunchScreen.storyboard',
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
  ]);
});

test.each(['Debug', 'Release'])('%s has the version that About shows', (configuration) => {
  expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(app.version);
});

test.each([
  ['launchCamera', 'NSCameraUsageDescription'],
  ['launchImageLibrary', 'NSPhotoLibraryUsageDescription'],
  ['saveAsset', 'NSPhotoLibraryAddUsageDescription'],
  ["requestAuthorization('whenInUse')", 'NSLocationWhenInUseUsageDescription'],
])('%s has a text in %s', (libraryCall, key) => {
  expect(readAdapterSources().includes(libraryCall)).toBe(true);
  expect(infoPlist[key]).toMatch(/^Florula .+\.$/);
});

test('the Podfile builds a handler for exactly the permissions that the adapters request', () => {
  expect(findMatches(readAdapterSources(), /PERMISSIONS\.IOS\.(\w+)/g)).toEqual(['CAMERA']);
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
});

test('the scene manifest names the scene delegate', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

test('"Open with" receives copies of zip and CSV files', () => {
  const contentTypes = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);

  expect(contentTypes).toEqual(['public.zip-archive', 'public.comma-separated-values-text']);
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('Info.plist declares exactly the schemes that Open in maps queries', () => {
  const expectedSchemes = IOS_MAP_APPS.map(({ queryScheme }) => queryScheme);

  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(expectedSchemes);
});

test('the Maps key comes from a build setting', () => {
  expect(infoPlist.GoogleMapsApiKey).toBe('$(GOOGLE_MAPS_API_KEY)');
});

test('the privacy manifest declares the free space check and no tracking', () => {
  const manifest = readPlist('ios/Florula/PrivacyInfo.xcprivacy');
  const apiTypes = manifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);

  expect(apiTypes).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
  expect(manifest.NSPrivacyTracking).toBe(false);
});

test('the class that codegen registers implements each method of the billing spec', () => {
  const source = readText(
    `ios/Florula/Billing/${codegenConfig.ios.modulesProvider.NativeBilling}.mm`
  );

  expect(findMatches(source, /^- \(void\)(\w+):/gm)).toEqual(listBillingMethodNames());
});

test('each image that the asset catalog names exists', () => {
  const imagePaths = listFiles(ASSET_DIRECTORY, /Contents\.json$/).flatMap((path) => {
    const { images = [] } = JSON.parse(readText(`${ASSET_DIRECTORY}/${path}`));
    return images.map((image) => `${ASSET_DIRECTORY}/${dirname(path)}/${image.filename}`);
  });

  expect(imagePaths).toHaveLength(7);
  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});

test('the App Store icon has no alpha channel', () => {
  const bytes = readFileSync(`${ASSET_DIRECTORY}/AppIcon.appiconset/light.png`);

  expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
