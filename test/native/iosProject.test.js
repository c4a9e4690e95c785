import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {expect, test} from 'vitest';
import xcode from 'xcode';
import {themes} from '../../app/src/theme/tokens.js';
import {readAppFile, resolveAppPath} from './appProject.js';

const readPropertyList = filePath => plist.parse(readAppFile(`ios/${filePath}`));
const removeQuotes = value => value.replaceAll('"', '');

const info = readPropertyList('Ridgepace/Info.plist');
const {objects} = xcode
  .project(resolveAppPath('ios/Ridgepace.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const listPhaseFiles = phases =>
  Object.values(phases)[0].files.map(file =>
    removeQuotes(objects.PBXFileReference[objects.PBXBuildFile[file.value].fileRef].path),
  );
const resourcePaths = listPhaseFiles(objects.PBXResourcesBuildPhase);
const podfile = readAppFile('ios/Podfile');

test('both configurations have the identifier, the entitlements and signing from the environment', () => {
  const targetSettings = Object.values(objects.XCBuildConfiguration)
    .map(entry => entry.buildSettings)
    .filter(settings => settings?.INFOPLIST_FILE);
  expect(targetSettings).toHaveLength(2);
  for (const settings of targetSettings) {
    expect(removeQuotes(settings.PRODUCT_BUNDLE_IDENTIFIER)).toBe('com.ridgepace.app');
    expect(removeQuotes(settings.DEVELOPMENT_TEAM)).toBe('$(APPLE_TEAM_ID)');
    expect(readPropertyList(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  }
  expect(info.CFBundleDisplayName).toBe('Ridgepace');
});

test('every resource exists, and every theme font is bundled and registered', () => {
  expect(resourcePaths.filter(resource => !fs.existsSync(resolveAppPath('ios', resource)))).toEqual(
    [],
  );
  for (const {fontFamily} of Object.values(themes.light.typography)) {
    expect(info.UIAppFonts).toContain(`${fontFamily}.ttf`);
    expect(resourcePaths.map(resource => path.basename(resource))).toContain(`${fontFamily}.ttf`);
    // iOS finds a font by its PostScript name, which the file stores in UTF-16BE.
    const fontBytes = fs.readFileSync(resolveAppPath(`src/assets/fonts/${fontFamily}.ttf`));
    expect(fontBytes.includes(Buffer.from(fontFamily, 'utf16le').swap16())).toBe(true);
  }
});

test('every linked privacy API has a usage description, and location runs in the background', () => {
  // App Store Connect also requires one for APIs that only the libraries refer to.
  for (const feature of [
    'LocationWhenInUse',
    'LocationAlwaysAndWhenInUse',
    'HealthShare',
    'HealthUpdate',
    'PhotoLibrary',
  ]) {
    expect(info[`NS${feature}UsageDescription`]).toMatch(/^Ridgepace .{30,}/);
  }
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('the precise-location check has its permission handler and purpose string', () => {
  expect(podfile).toMatch(
    /setup_permissions\(\['LocationAccuracy', 'LocationWhenInUse'\]\)[^]*use_native_modules!/,
  );
  expect(Object.values(info.NSLocationTemporaryUsageDescriptionDictionary)).toEqual([
    expect.stringContaining('precise location'),
  ]);
});

test('only local servers can be reached without TLS', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('every source file is compiled, and the scene manifest names the scene delegate', () => {
  const sourcePaths = fs
    .readdirSync(resolveAppPath('ios/Ridgepace'))
    .filter(fileName => /\.(swift|m)$/.test(fileName))
    .map(fileName => `Ridgepace/${fileName}`);
  expect(listPhaseFiles(objects.PBXSourcesBuildPhase).sort()).toEqual(sourcePaths);
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
  expect(readAppFile('ios/Ridgepace/AppDelegate.swift')).toContain(
    `withModuleName: "${JSON.parse(readAppFile('app.json')).name}"`,
  );
});

test('app links reach React Native, at launch and while it runs', () => {
  const sceneDelegate = readAppFile('ios/Ridgepace/SceneDelegate.swift');
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ridgepace']);
  expect(sceneDelegate).toContain('launchURL: joinLinks(connectionOptions.urlContexts)');
  const [linkPrefix] = sceneDelegate.match(/(?<=URL\(string: ")[^"]+/);
  expect(readAppFile('src/device/createFileReceiver.js')).toContain(`'${linkPrefix}'`);
  expect(sceneDelegate).toMatch(/openURLContexts[^]*RCTLinkingManager\.application/);
});

test('track files open as a copy, even if another app owns their extension', () => {
  const types = info.UTImportedTypeDeclarations;
  expect(types.flatMap(type => type.UTTypeTagSpecification['public.filename-extension'])).toEqual([
    'gpx',
    'fit',
    'tcx',
    'kml',
    'kmz',
  ]);
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    ...types.map(type => type.UTTypeIdentifier),
    'public.data',
  ]);
  // The app moves the file that it receives, so that must not be the runner's original.
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('the icon is 1024 pixels square and has no alpha channel', () => {
  const png = fs.readFileSync(
    resolveAppPath('ios/Ridgepace/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  const header = {width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25]};
  expect(header).toEqual({width: 1024, height: 1024, colorType: 2});
});

test('the icon and launch screen assets exist', () => {
  const {UIColorName, UIImageName} = info.UILaunchScreen;
  for (const assetName of [
    'AppIcon.appiconset',
    `${UIImageName}.imageset`,
    `${UIColorName}.colorset`,
  ]) {
    const directory = `ios/Ridgepace/Images.xcassets/${assetName}`;
    const {images = []} = JSON.parse(readAppFile(`${directory}/Contents.json`));
    const expectedFiles = ['Contents.json', ...images.map(image => image.filename)];
    expect(fs.readdirSync(resolveAppPath(directory)).sort()).toEqual(expectedFiles.sort());
  }
});

test('the privacy manifest is bundled and declares the synced data, without tracking', () => {
  const manifestPath = 'Ridgepace/PrivacyInfo.xcprivacy';
  const manifest = readPropertyList(manifestPath);
  expect(resourcePaths).toContain(manifestPath);
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(
    manifest.NSPrivacyCollectedDataTypes.map(entry => entry.NSPrivacyCollectedDataType),
  ).toEqual(
    expect.arrayContaining(
      ['EmailAddress', 'PreciseLocation', 'Fitness'].map(
        name => `NSPrivacyCollectedDataType${name}`,
      ),
    ),
  );
});

test('the Podfile finds its scripts and runs the Mapbox and deployment-target hooks', () => {
  const scriptPaths = podfile.match(/(?<=^require_node_script\(')[^']+/gm);
  expect(
    scriptPaths.map(script => fs.existsSync(resolveAppPath('../node_modules', script))),
  ).toEqual([true, true]);
  expect(podfile.match(/(?<=\$RNMapboxMaps\.)\w+/g)).toEqual(['pre_install', 'post_install']);
  expect(podfile).toMatch(/react_native_post_install[^]*raise_resource_bundle_deployment_targets/);
});

test.each([
  ['Debug', 0, 'Skipping bundling'],
  ['Release', 1, 'invalid for a release'],
])(
  'the %s bundle phase exits with %i for the development address',
  (configuration, expectedStatus, expectedOutput) => {
    const {shellScript} = Object.values(objects.PBXShellScriptBuildPhase)[0];
    const {status, output} = spawnSync('bash', ['-c', JSON.parse(shellScript)], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        ENVFILE: '.env.example',
        CONFIGURATION: configuration,
        PLATFORM_NAME: 'iphonesimulator',
        SRCROOT: resolveAppPath('ios'),
        PODFILE_DIR: resolveAppPath('ios'),
        REACT_NATIVE_PATH: resolveAppPath('../node_modules/react-native'),
      },
    });
    expect(output.join('')).toContain(expectedOutput);
    expect(status).toBe(expectedStatus);
  },
);
