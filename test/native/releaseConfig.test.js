import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {readAppFile, resolveAppPath} from './appProject.js';

const EXAMPLE_CONFIG = readAppFile('.env.example');
const API_LINE = 'API_URL=https://ridgepace.example';

const configDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ridgepace-config-'));
afterAll(() => fs.rmSync(configDirectory, {recursive: true}));

function checkConfig(text) {
  const configPath = path.join(configDirectory, text === undefined ? 'absent' : 'release');
  if (text !== undefined) fs.writeFileSync(configPath, text);
  return spawnSync(process.execPath, [resolveAppPath('scripts/checkReleaseConfig.js')], {
    env: {ENVFILE: configPath},
    encoding: 'utf8',
  });
}

test.each([
  API_LINE,
  EXAMPLE_CONFIG.replace(/^API_URL=.*/m, API_LINE),
  `${API_LINE}:8443/\nMAPBOX_PUBLIC_TOKEN=pk.abc\nPRIVACY_POLICY_URL="https://ridgepace.example/privacy"`,
])('valid release configuration %# is accepted', text => {
  expect(checkConfig(text)).toMatchObject({status: 0, stderr: ''});
});

test.each([
  ['an absent file', undefined, 'does not exist'],
  ['no address', '', 'API_URL'],
  ['the development address', EXAMPLE_CONFIG, 'https origin'],
  ['an address with a path', `${API_LINE}/api`, 'without a path'],
  ['a secret Mapbox token', `${API_LINE}\nMAPBOX_PUBLIC_TOKEN=sk.abc`, 'public token'],
  ['a policy link without a scheme', `${API_LINE}\nPRIVACY_POLICY_URL=example.org`, 'https URL'],
  ['a server secret', `${API_LINE}\nENCRYPTION_KEY=abc`, 'ENCRYPTION_KEY'],
])('a release with %s is refused', (_, text, expectedMessage) => {
  expect(checkConfig(text)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('the example lists exactly the settings that the app reads', () => {
  expect(new Set(readAppFile('src/device/index.js').match(/(?<=buildConfig\.)\w+/g))).toEqual(
    new Set(EXAMPLE_CONFIG.match(/^\w+(?==)/gm)),
  );
});

test('the packages and both native projects have one version number', () => {
  const packageVersions = ['.', '..', '../server', '../web', '../packages/shared'].map(
    directory => JSON.parse(readAppFile(`${directory}/package.json`)).version,
  );
  const nativeText =
    readAppFile('android/app/build.gradle') +
    readAppFile('ios/Ridgepace.xcodeproj/project.pbxproj');
  const nativeVersions = nativeText.match(/(?<="APP_VERSION"\) \?: "|MARKETING_VERSION = )[\d.]+/g);
  expect(nativeVersions).toHaveLength(3);
  expect(new Set([...packageVersions, ...nativeVersions]).size).toBe(1);
});
