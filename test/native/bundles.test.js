import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {readAppFile, resolveAppPath, runBuildTool} from './appProject.js';
import {listBundleSources, loadBundle} from './loadBundle.js';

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
const CONFIG_COMMAND = `'${process.execPath}' ../node_modules/react-native/cli.js config`;
const EXCLUDED_SOURCE_PATTERN =
  /^(dev|test|bench|server|app\/(test|scripts))\/|\.(test|node)\.jsx?$|\/(react-native-web|react-dom|ws|axios\/dist\/node)\//;
// Metro defers each import to its first use, so every module is loaded explicitly.
const DATA_LAYER_PATTERN =
  /^(packages\/shared|app\/src\/tracking|app\/src\/data\/(api|session|storage))\/|\/(@exodus|@hookform|axios|date-fns|encoding-sniffer|engine\.io-\w+|saxen|socket\.io-\w+|suncalc|uuid|zod)\//;
// A hundredth of a degree of latitude is 1,112 m.
const COURSE_GPX = `<gpx><trk><name>Crête</name><trkseg>
  <trkpt lat="45" lon="6"><ele>1000</ele></trkpt><trkpt lat="45.01" lon="6"><ele>1100</ele></trkpt>
</trkseg></trk></gpx>`;

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ridgepace-native-'));
afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

const runReactNativeScript = (script, scriptArguments) =>
  runBuildTool(process.execPath, [`../node_modules/react-native/${script}`, ...scriptArguments]);

describe.each(['ios', 'android'])('%s', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);

  // Xcode and Gradle start the bundler through different scripts.
  const [bundleScript, bundleCommand] =
    platform === 'ios'
      ? ['scripts/bundle.js', `--config-cmd=${CONFIG_COMMAND}`]
      : ['cli.js', 'bundle'];

  beforeAll(
    () =>
      runReactNativeScript(bundleScript, [
        bundleCommand,
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
      ]),
    BUNDLE_TIMEOUT_MS,
  );

  test('the release bundle has no dev, test, browser or Node code', () => {
    const sourcePaths = listBundleSources(bundlePath);
    expect(sourcePaths).toContain('app/src/device/index.js');
    expect(sourcePaths.filter(source => EXCLUDED_SOURCE_PATTERN.test(source))).toEqual([]);
  });

  test('the release bundle compiles to Hermes bytecode', {timeout: BUNDLE_TIMEOUT_MS}, async () => {
    const bytecodePath = `${bundlePath}.hbc`;
    await runBuildTool(HERMES_COMPILER, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
    expect(fs.readFileSync(bytecodePath).readBigUInt64LE()).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('the bundled data layer loads and reads a course without the globals that Hermes lacks', () => {
    const {requireModule, copyBytes} = loadBundle(bundlePath);
    requireModule('node_modules/intl-pluralrules/polyfill.js');
    listBundleSources(bundlePath)
      .filter(source => DATA_LAYER_PATTERN.test(source))
      .forEach(requireModule);

    const {i18n} = requireModule('app/src/i18n/index.js');
    expect([1, 2].map(count => i18n.t('nutrition.supplies.gels', {count}))).toEqual([
      expect.stringMatching(/^1\sgel$/),
      expect.stringMatching(/^2\sgels$/),
    ]);

    const {parseCourse} = requireModule('packages/shared/src/index.js');
    for (const [prolog, encoding] of [
      ['', 'utf8'],
      ['\ufeff', 'utf16le'],
      ['<?xml version="1.0" encoding="ISO-8859-1"?>', 'latin1'],
    ]) {
      const course = parseCourse(copyBytes(Buffer.from(prolog + COURSE_GPX, encoding)));
      expect(course.name).toBe('Crête');
      expect(course.distanceM).toBeCloseTo(1112, -1);
    }
  });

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
        fs.readdirSync(directory).some(file => file.endsWith('.podspec') || file === 'android')
      );
    },
  );
  const listUnlinkedPackages = platform =>
    nativePackages.filter(name => !dependencies[name]?.platforms[platform]);

  expect(listUnlinkedPackages('ios')).toEqual(['react-native-health-connect']);
  expect(listUnlinkedPackages('android')).toEqual([
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
  ]);
});
