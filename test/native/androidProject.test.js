import fs from 'node:fs';
import {expect, test} from 'vitest';
import {DOMParser} from 'xmldom-qsa';
import {themes} from '../../app/src/theme/tokens.js';
import {readAppFile, resolveAppPath} from './appProject.js';

const manifest = new DOMParser().parseFromString(
  readAppFile('android/app/src/main/AndroidManifest.xml'),
  'text/xml',
);
const appBuildScript = readAppFile('android/app/build.gradle');
const readKotlinFile = name =>
  readAppFile(`android/app/src/main/java/com/ridgepace/app/${name}.kt`);
const mainActivity = readKotlinFile('MainActivity');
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
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]),
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

test("Notifee's service is redeclared as a location service", () => {
  expect(getAttribute('service', 'android:name')).toBe('app.notifee.core.ForegroundService');
  expect(getAttribute('service', 'android:foregroundServiceType')).toBe('location');
  expect(getAttribute('service', 'tools:replace')).toBe('android:foregroundServiceType');
});

test('Health Connect has its permissions, its dialogs and a link to the privacy policy', () => {
  expect(manifest.toString().match(/(?<=android\.permission\.health\.)\w+/g)).toEqual(
    [
      'DISTANCE',
      'ELEVATION_GAINED',
      'EXERCISE',
      'EXERCISE_ROUTES',
      'HEALTH_DATA_HISTORY',
      'HEART_RATE',
    ].map(name => `READ_${name}`),
  );
  expect(readAppFile('android/build.gradle')).toContain('minSdkVersion = 26');
  expect(mainActivity).toMatch(/super\.onCreate[^}]*setPermissionDelegate\(this\)/);
  const policyActivity = manifest.querySelectorAll('activity')[1];
  expect(policyActivity.toString()).toContain('ACTION_SHOW_PERMISSIONS_RATIONALE');
  expect(getAttribute('activity-alias', 'android:targetActivity')).toBe(
    policyActivity.getAttribute('android:name'),
  );
  expect(getAttribute('activity-alias', 'android:permission')).toMatch(
    /START_VIEW_PERMISSION_USAGE/,
  );
  expect(appBuildScript).toContain('"POLICY_PAGE_URL"');
});

test('app links open the running activity', () => {
  expect(getAttribute('activity data', 'android:scheme')).toBe('ridgepace');
  expect(getAttribute('activity', 'android:launchMode')).toBe('singleTask');
  expect(mainActivity).toMatch(/fun onNewIntent\(intent: Intent\) \{[^}]+setIntent\(intent\)/);
});

test('opened and shared files become the link that the adapter reads', () => {
  const fileFilter = manifest.querySelectorAll('intent-filter')[2].toString();
  expect(fileFilter.match(/(?<=intent\.action\.)\w+/g)).toEqual(['VIEW', 'SEND', 'SEND_MULTIPLE']);
  expect(fileFilter).toContain('application/octet-stream');
  // With a scheme, the filter would not match a SEND intent, which has no data.
  expect(fileFilter).not.toContain('android:scheme');
  expect(mainActivity.match(/convertFilesToLink\(/g)).toHaveLength(2);
  const [linkPrefix] = readKotlinFile('IncomingFiles').match(/(?<=Uri\.parse\(")[^"]+/);
  expect(readAppFile('src/device/createFileReceiver.js')).toContain(`'${linkPrefix}'`);
});

test('the activity starts the registered component and survives the back button and a theme change', () => {
  expect(mainActivity).toContain(`String = "${JSON.parse(readAppFile('app.json')).name}"`);
  expect(mainActivity).toMatch(/RNScreensFragmentFactory\(\)[^]*super\.onCreate/);
  expect(mainActivity).toMatch(/fun invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack/);
  expect(getAttribute('activity', 'android:configChanges').split('|')).toContain('uiMode');
});

test('the window is edge-to-edge, left-to-right and reports the keyboard', () => {
  expect(readAppFile('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['edgeToEdgeEnabled=true', 'newArchEnabled=true', 'hermesEnabled=true']),
  );
  expect(getAttribute('activity', 'android:windowSoftInputMode')).toBe('adjustResize');
  // A mirrored layout would move the chart labels, but not the charts.
  expect(getAttribute('application', 'android:supportsRtl')).toBe('false');
});

test('the heap is large enough for the largest GPX file', () => {
  expect(getAttribute('application', 'android:largeHeap')).toBe('true');
});

test('tracks are not backed up, and restricted permissions of libraries are removed', () => {
  const removedPermissions = Array.from(manifest.querySelectorAll('uses-permission'))
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name').split('.').at(-1));
  expect(removedPermissions).toEqual(['WRITE_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM']);
  expect(getAttribute('application', 'android:allowBackup')).toBe('false');
});

test.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('the colours in %s are those of the %s theme', (directory, themeName) => {
  const resources = readAppFile(`android/app/src/main/res/${directory}/colors.xml`);
  for (const name of ['accent', 'background']) {
    expect(resources).toContain(`"${name}">${themes[themeName].colors[name]}<`);
  }
});

test('the assets include the fonts, and a release checks its configuration first', () => {
  expect(appBuildScript).toContain('main.assets.srcDirs += "../../src/assets"');
  expect(appBuildScript).toMatch(/"preReleaseBuild".*dependsOn checkReleaseConfig/);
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
  expect(rootBuildScript).toMatch(
    /exclusiveContent[^]*@notifee\/react-native\/android\/libs[^]*includeGroup "app.notifee"/,
  );
  expect(
    Number(rootBuildScript.match(/playServicesLocationVersion = "(\d+)/)[1]),
  ).toBeGreaterThanOrEqual(21);
  expect(appBuildScript).toContain('dotenv.gradle');
  expect(appBuildScript).toContain('applicationId "com.ridgepace.app"');
});

test('both platforms implement the DeviceClock methods that the adapter calls', () => {
  const methodNames = readAppFile('src/device/createClock.js').match(/(?<=nativeClock\.)\w+/g);
  expect(readKotlinFile('DeviceClockModule').match(/(?<=@ReactMethod.*\s+fun )\w+/g)).toEqual(
    methodNames,
  );
  expect(readAppFile('ios/Ridgepace/DeviceClock.m').match(/(?<=_METHOD\()\w+/g)).toEqual(
    methodNames,
  );
  expect(readKotlinFile('RidgepacePackage')).toContain('"DeviceClock" to ::DeviceClockModule');
  expect(readKotlinFile('MainApplication')).toContain('add(RidgepacePackage())');
});

test('only the debug build uses the debug key', () => {
  expect(appBuildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(appBuildScript).toContain('System.getenv("ANDROID_KEYSTORE_PATH")');
});
