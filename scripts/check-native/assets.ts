import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_FONT_DIRECTORY,
  ANDROID_TONE_DIRECTORY,
  FONT_DIRECTORY,
  resolveProjectPath,
  TONE_DIRECTORY,
} from '../project-paths';
import { assertSameMembers, readText, type Checks } from './check';
import { getTargetFiles, readInfoPlistArray } from './xcode-project';

interface AssetKind {
  directory: string;
  androidDirectory: string;
  extension: string;
  /** Matches an asset's name, without its extension, in a string literal. */
  namePattern: RegExp;
}

const FONTS: AssetKind = {
  directory: FONT_DIRECTORY,
  androidDirectory: ANDROID_FONT_DIRECTORY,
  extension: '.ttf',
  namePattern: /(?<=')NotoSans-\w+/g,
};

const TONES: AssetKind = {
  directory: TONE_DIRECTORY,
  androidDirectory: ANDROID_TONE_DIRECTORY,
  extension: '.wav',
  namePattern: /(?<=')tone_\w+/g,
};

function listAssets({ directory, extension }: AssetKind): string[] {
  return readdirSync(directory).filter(name => name.endsWith(extension));
}

function checkAndroidCopies(kind: AssetKind): void {
  assertSameMembers(readdirSync(kind.androidDirectory), listAssets(kind));
  for (const fileName of listAssets(kind)) {
    const copyPath = path.join(kind.androidDirectory, fileName);
    const original = readFileSync(path.join(kind.directory, fileName));
    assert.ok(
      original.equals(readFileSync(copyPath)),
      `${copyPath} differs from the file in ${kind.directory}`,
    );
  }
}

function checkXcodeResources(kind: AssetKind): void {
  assertSameMembers(
    getTargetFiles().filter(filePath => filePath.endsWith(kind.extension)),
    listAssets(kind).map(fileName => path.join(kind.directory, fileName)),
  );
}

function checkSourceReferences(kind: AssetKind): void {
  const referencedNames = readdirSync(resolveProjectPath('src'), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(filePath => /\.tsx?$/.test(filePath))
    .map(filePath => readText(path.join('src', filePath)))
    .flatMap(source => source.match(kind.namePattern) ?? []);
  assertSameMembers(
    referencedNames.map(name => name + kind.extension),
    listAssets(kind),
  );
}

export const assetChecks: Checks = {
  'Android bundles every font': () => checkAndroidCopies(FONTS),
  'Android bundles every tone': () => checkAndroidCopies(TONES),
  'iOS bundles every font': () => checkXcodeResources(FONTS),
  'iOS bundles every tone': () => checkXcodeResources(TONES),
  'Info.plist registers every font': () =>
    assertSameMembers(readInfoPlistArray('UIAppFonts'), listAssets(FONTS)),
  'src/ names exactly the bundled fonts': () => checkSourceReferences(FONTS),
  'src/ names exactly the bundled tones': () => checkSourceReferences(TONES),
};
