import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterAll, describe, expect, test} from 'vitest';
import {readAppFile, resolveAppPath, runBuildTool} from './appProject.js';

const BUNDLE_TIMEOUT_MS = 900_000;
const HERMES_BYTECODE_MAGIC = 0x1f1903c103bc1fc6n;
const HERMES_DIRECTORY = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
  process.platform
];
const HERMES_COMPILER = resolveAppPath(
  '../node_modules/hermes-compiler/hermesc',
  HERMES_DIRECTORY,
  'hermesc',
);

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ridgepace-native-'));
afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

const runReactNativeScript = (script, scriptArguments) =>
  runBuildTool(process.execPath, [`../node_modules/react-native/${script}`, ...scriptArguments]);

describe.each(['ios', 'android'])('%s', platform => {
  test(
    'the release bundle has no dev or test code and compiles to Hermes bytecode',
    {timeout: BUNDLE_TIMEOUT_MS},
    async () => {
      const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
      await runReactNativeScript('cli.js', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
      ]);
      const sourcePaths = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources.map(
        source => path.relative(resolveAppPath('..'), source),
      );
      expect(sourcePaths).toContain('app/src/device/index.js');
      expect(
        sourcePaths.filter(source =>
          /^(dev|test|bench|server|app\/test)\/|\.test\.jsx?$/.test(source),
        ),
      ).toEqual([]);

      await runBuildTool(HERMES_COMPILER, [
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        `${bundlePath}.hbc`,
        bundlePath,
      ]);
      expect(fs.readFileSync(`${bundlePath}.hbc`).readBigUInt64LE()).toBe(HERMES_BYTECODE_MAGIC);
    },
  );

  test('codegen generates the native module specifications', async () => {
    const codegenDirectory = path.join(outputDirectory, platform);
    await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      codegenDirectory,
    ]);
    expect(fs.readdirSync(codegenDirectory, {recursive: true}).join()).toMatch(/AsyncStorage/);
  });
});

test('autolinking finds every dependency that ships native code', async () => {
  const {dependencies} = JSON.parse(await runReactNativeScript('cli.js', ['config']));
  const nativePackages = Object.keys(JSON.parse(readAppFile('package.json')).dependencies).filter(
    name => {
      const directory = resolveAppPath('../node_modules', name);
      return (
        name !== 'react-native' &&
        fs.existsSync(directory) &&
        fs.readdirSync(directory).some(file => file.endsWith('.podspec'))
      );
    },
  );
  const listUnlinkedPackages = platform =>
    nativePackages.filter(name => !dependencies[name]?.platforms[platform]);

  expect(listUnlinkedPackages('ios')).toEqual([]);
  expect(listUnlinkedPackages('android')).toEqual([
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
  ]);
});
