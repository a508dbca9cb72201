import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeScript, withTemporaryDirectory } from '../run-command';
import { assertSameMembers, readText, type Checks } from './check';
import { getDependencies } from './react-native-config';

type Platform = 'android' | 'ios';

const ML_KIT_DEPENDENCY = /^[^#\n]*\.dependency\b.*MLKit/m;

function getUnlinkedPackages(platform: Platform): string[] {
  return getDependencies()
    .filter(({ platforms }) => !platforms[platform])
    .map(({ name }) => name);
}

function getCodegenSpecNames(platform: Platform): string[] {
  return getDependencies()
    .filter(({ platforms }) => platforms[platform])
    .flatMap(({ root }) => {
      const { codegenConfig }: { codegenConfig?: { name: string } } =
        JSON.parse(readText(path.join(root, 'package.json')));
      return codegenConfig?.name ?? [];
    });
}

function checkCodegen(platform: Platform): void {
  withTemporaryDirectory(outputDirectory => {
    runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const generatedNames = readdirSync(outputDirectory, {
      encoding: 'utf8',
      recursive: true,
    }).map(filePath => path.parse(filePath).name);

    const missingSpecNames = getCodegenSpecNames(platform).filter(
      specName => !generatedNames.includes(specName),
    );
    assert.deepEqual(missingSpecNames, []);
  });
}

export const autolinkingChecks: Checks = {
  'Android links every native package': () =>
    assertSameMembers(getUnlinkedPackages('android'), []),

  'iOS links every native package except the barcode scanner': () =>
    assertSameMembers(getUnlinkedPackages('ios'), [
      'react-native-vision-camera-barcode-scanner',
    ]),

  'No pod linked on iOS depends on ML Kit': () => {
    const podspecPaths = getDependencies().flatMap(
      ({ platforms }) => platforms.ios?.podspecPath ?? [],
    );
    assert.deepEqual(
      podspecPaths.filter(podspecPath =>
        ML_KIT_DEPENDENCY.test(readText(podspecPath)),
      ),
      [],
    );
    assert.doesNotMatch(readText('ios/Podfile'), /MLKit/);
  },

  'Codegen generates every Android spec': () => checkCodegen('android'),

  'Codegen generates every iOS spec': () => checkCodegen('ios'),
};
