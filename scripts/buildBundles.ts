// Builds and checks everything of a release that needs neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;
const DEVELOPMENT_SOURCE =
  /^(dev|test|e2e)\/|^src\/.*__tests__\/|node_modules\/(react-native-web|react-dom)\//;
const BYTES_PER_MEGABYTE = 1e6;

function assertEmpty(items: string[], description: string): void {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

function verifyAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    execFileSync(process.execPath, [REACT_NATIVE_CLI, 'config'], {
      encoding: 'utf8',
    }),
  );
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    PLATFORMS.some(platform => existsSync(`node_modules/${name}/${platform}`)),
  );
  for (const platform of PLATFORMS) {
    assertEmpty(
      nativeLibraries.filter(
        name => !config.dependencies[name]?.platforms[platform],
      ),
      `libraries that autolinking does not resolve on ${platform}`,
    );
    console.log(`${platform}: ${nativeLibraries.length} libraries autolinked`);
  }
}

function runMetro(platform: Platform, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI,
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native builds, which leave optimisation to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {stdio: 'inherit'},
  );
}

function verifySources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  assertEmpty(
    sources
      .map(source => path.relative('.', source))
      .filter(source => DEVELOPMENT_SOURCE.test(source)),
    `development modules in ${sourceMapPath}`,
  );
}

function buildBundle(platform: Platform): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runMetro(platform, bundlePath);
  verifySources(`${bundlePath}.map`);
  execFileSync(
    HERMESC,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );

  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${bytecodePath}, ${megabytes.toFixed(1)} MB`);
}

verifyAutolinking();
PLATFORMS.forEach(buildBundle);
