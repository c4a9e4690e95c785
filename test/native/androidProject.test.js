import fs from 'node:fs';
import {expect, test} from 'vitest';
import {DOMParser} from 'xmldom-qsa';
import {readAppFile, resolveAppPath} from './appProject.js';

const manifest = new DOMParser().parseFromString(
  readAppFile('android/app/src/main/AndroidManifest.xml'),
  'text/xml',
);
const appBuildScript = readAppFile('android/app/build.gradle');
const getAttribute = (selector, name) => manifest.querySelector(selector).getAttribute(name);

test('the manifest requests the permissions for recording and reminders, but not background location', () => {
  const permissions = Array.from(manifest.querySelectorAll('uses-permission'))
    .filter(element => !element.hasAttribute('tools:node'))
    .map(element => element.getAttribute('android:name').replace('android.permission.', ''));
  expect(permissions).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
    ]),
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

test("Notifee's service is redeclared as a location service", () => {
  expect(getAttribute('service', 'android:name')).toBe('app.notifee.core.ForegroundService');
  expect(getAttribute('service', 'android:foregroundServiceType')).toBe('location');
  expect(getAttribute('service', 'tools:replace')).toBe('android:foregroundServiceType');
});

test('app links open the running activity', () => {
  expect(getAttribute('activity data', 'android:scheme')).toBe('ridgepace');
  expect(getAttribute('activity', 'android:launchMode')).toBe('singleTask');
});

test('the icons and the launch screen exist', () => {
  expect(fs.readdirSync(resolveAppPath('android/app/src/main/res'), {recursive: true})).toEqual(
    expect.arrayContaining([
      'mipmap-anydpi-v26/ic_launcher.xml',
      'drawable/ic_notification.xml',
      'drawable/launch_screen.xml',
    ]),
  );
});

test.each([
  ['android', 'settings.gradle'],
  ['android', 'build.gradle'],
  ['android/app', 'build.gradle'],
])('the workspace paths in %s/%s exist', (directory, fileName) => {
  const matches = [
    ...readAppFile(`${directory}/${fileName}`).matchAll(/["'](\$rootDir\/)?(\.\.\/[^"'%]+)/g),
  ];
  const paths = matches.map(([, rootPrefix, relativePath]) =>
    resolveAppPath(rootPrefix ? 'android' : directory, relativePath),
  );
  expect(paths).not.toEqual([]);
  expect(paths.filter(filePath => !fs.existsSync(filePath))).toEqual([]);
});

test('Gradle has the settings that Mapbox, Notifee, location and the build configuration need', () => {
  const rootBuildScript = readAppFile('android/build.gradle');
  expect(rootBuildScript).toContain('api.mapbox.com/downloads/v2/releases/maven');
  expect(rootBuildScript).toContain('@notifee/react-native/android/libs');
  expect(
    Number(rootBuildScript.match(/playServicesLocationVersion = "(\d+)/)[1]),
  ).toBeGreaterThanOrEqual(21);
  expect(appBuildScript).toContain('dotenv.gradle');
  expect(appBuildScript).toContain('applicationId "com.ridgepace.app"');
});

test('only the debug build uses the debug key', () => {
  expect(appBuildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(appBuildScript).toContain('System.getenv("ANDROID_KEYSTORE_PATH")');
});
