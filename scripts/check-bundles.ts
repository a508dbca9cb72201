/** Builds both release bundles and checks their contents and size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from './project-paths';
import {
  runCommand,
  runReactNativeScript,
  withTemporaryDirectory,
} from './run-command';

type Platform = 'ios' | 'android';

const BYTES_PER_MEGABYTE = 1_000_000;
const BUNDLE_SIZE_LIMIT_BYTES = 3.6 * BYTES_PER_MEGABYTE;

/** The barcode scanner is not linked on iOS, where importing it throws. */
const FORBIDDEN_DIRECTORIES: Record<Platform, string[]> = {
  ios: [
    'dev',
    'test',
    'node_modules/react-native-vision-camera-barcode-scanner',
  ],
  android: ['dev', 'test'],
};

const HERMESC_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkSources(platform: Platform, sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  assert.ok(
    sources.includes(resolveProjectPath('App.tsx')),
    `The ${platform} source map does not list App.tsx by its absolute path`,
  );

  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES[platform].some(directory =>
      source.startsWith(resolveProjectPath(directory) + path.sep),
    ),
  );
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle must not contain:\n${forbiddenSources.join('\n')}`,
  );
}

function checkBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    // As in the native builds, this moves debug information out of the bytecode.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const bundleSize = statSync(bundlePath).size;
  const bytecodeSize = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatSize(bundleSize)} minified, ` +
      `${formatSize(bytecodeSize)} Hermes bytecode`,
  );

  checkSources(platform, sourceMapPath);
  assert.ok(
    bundleSize < BUNDLE_SIZE_LIMIT_BYTES,
    `The minified ${platform} bundle must be smaller than ` +
      formatSize(BUNDLE_SIZE_LIMIT_BYTES),
  );
}

withTemporaryDirectory(outputDirectory => {
  checkBundle('ios', outputDirectory);
  checkBundle('android', outputDirectory);
});
