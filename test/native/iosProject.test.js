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
const resourcePaths = Object.values(objects.PBXResourcesBuildPhase)[0].files.map(file =>
  removeQuotes(objects.PBXFileReference[objects.PBXBuildFile[file.value].fileRef].path),
);

test('both configurations have the identifier, the HealthKit entitlement and signing from the environment', () => {
  const targetSettings = Object.values(objects.XCBuildConfiguration)
    .map(entry => entry.buildSettings)
    .filter(settings => settings?.INFOPLIST_FILE);
  expect(targetSettings).toHaveLength(2);
  for (const settings of targetSettings) {
    expect(removeQuotes(settings.PRODUCT_BUNDLE_IDENTIFIER)).toBe('com.ridgepace.app');
    expect(removeQuotes(settings.DEVELOPMENT_TEAM)).toBe('$(APPLE_TEAM_ID)');
    expect(readPropertyList(settings.CODE_SIGN_ENTITLEMENTS)['com.apple.developer.healthkit']).toBe(
      true,
    );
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
  }
});

test('location and Health have usage descriptions, and location runs in the background', () => {
  for (const feature of ['LocationWhenInUse', 'HealthShare', 'HealthUpdate']) {
    expect(info[`NS${feature}UsageDescription`]).toMatch(/^Ridgepace .{30,}/);
  }
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('app links reach React Native', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ridgepace']);
  expect(readAppFile('ios/Ridgepace/AppDelegate.swift')).toContain('RCTLinkingManager.application');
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

test('the Podfile runs both Mapbox hooks', () => {
  expect(readAppFile('ios/Podfile').match(/(?<=\$RNMapboxMaps\.)\w+/g)).toEqual([
    'pre_install',
    'post_install',
  ]);
});
