import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  assertFileContains,
  assertSameMembers,
  LANGUAGES,
  readText,
  type Checks,
} from './check';
import {
  getTargetFiles,
  IOS_APP_DIRECTORY,
  readInfoPlistArray,
  readPlist,
} from './xcode-project';

/** App Store upload needs the second because two libraries link Photos. */
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const STRINGS_ENTRY = /^"(\w+)" = "([^"]+)";$/gm;

function readUsageDescriptions(language: string): Record<string, string> {
  const strings = readText(
    path.join(IOS_APP_DIRECTORY, `${language}.lproj/InfoPlist.strings`),
  );
  return Object.fromEntries(
    [...strings.matchAll(STRINGS_ENTRY)].map(([, key, text]) => [key, text]),
  );
}

export const iosChecks: Checks = {
  'Every file of the Xcode target exists': () =>
    assert.deepEqual(
      getTargetFiles().filter(filePath => !existsSync(filePath)),
      [],
    ),

  'Every source and resource in ios/Doorlight is in the Xcode target': () => {
    const targetFiles = getTargetFiles();
    const unreferencedFiles = readdirSync(IOS_APP_DIRECTORY, {
      encoding: 'utf8',
      recursive: true,
    })
      .filter(name => /\.(storyboard|strings|swift|xc\w+)$/.test(name))
      .filter(
        name => !targetFiles.includes(path.join(IOS_APP_DIRECTORY, name)),
      );
    assert.deepEqual(unreferencedFiles, []);
  },

  'Info.plist has only the expected usage descriptions': () => {
    const entries = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(Object.fromEntries(entries), readUsageDescriptions('en'));
  },

  'iOS declares every language and translates the usage descriptions': () => {
    assertSameMembers(readInfoPlistArray('CFBundleLocalizations'), LANGUAGES);
    for (const language of LANGUAGES) {
      assertSameMembers(
        Object.keys(readUsageDescriptions(language)),
        USAGE_DESCRIPTION_KEYS,
      );
    }
  },

  'The privacy manifest declares no tracking and no collected data': () => {
    const manifest = readPlist('PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  },

  'iOS uses the scene delegate, which covers the app switcher snapshot': () => {
    assertFileContains(
      path.join(IOS_APP_DIRECTORY, 'Info.plist'),
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    assertFileContains(
      path.join(IOS_APP_DIRECTORY, 'SceneDelegate.swift'),
      'privacyWindow?.isHidden = false',
    );
  },

  'Info.plist lets React Native set the status bar style': () =>
    assert.equal(
      readPlist('Info.plist').UIViewControllerBasedStatusBarAppearance,
      false,
    ),
};
