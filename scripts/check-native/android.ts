import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../project-paths';
import { findElements, getAndroidName, readElements } from './android-xml';
import {
  assertFileContains,
  assertSameMembers,
  LANGUAGES,
  readText,
  type Checks,
} from './check';
import { getDependencies } from './react-native-config';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** Added by Maven dependencies or the manifest merger; not in node_modules. */
const TRANSITIVE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
];

const METRICS_COMPONENTS = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  'scheduling.jobscheduling.JobInfoSchedulerService',
].map(name => `com.google.android.datatransport.runtime.${name}`);

function listFiles(directory: string): string[] {
  return readdirSync(resolveProjectPath(directory), {
    encoding: 'utf8',
    recursive: true,
  }).map(filePath => path.join(directory, filePath));
}

function getLibraryManifests(): string[] {
  return getDependencies()
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .flatMap(sourceDirectory => listFiles(path.join(sourceDirectory, 'src')))
    .filter(filePath => path.basename(filePath).startsWith('AndroidManifest'));
}

function getNamesRemovedFromRelease(): string[] {
  return readElements(RELEASE_MANIFEST)
    .filter(({ attributes }) => attributes['tools:node'] === 'remove')
    .map(getAndroidName);
}

function getReleasePermissions(): string[] {
  const removedNames = getNamesRemovedFromRelease();
  return [MAIN_MANIFEST, RELEASE_MANIFEST, ...getLibraryManifests()]
    .flatMap(readElements)
    .filter(({ name }) => name.startsWith('uses-permission'))
    .map(getAndroidName)
    .concat(TRANSITIVE_PERMISSIONS)
    .filter(permission => !removedNames.includes(permission));
}

export const androidChecks: Checks = {
  'Android XML is well formed and its resource references resolve': () => {
    const xmlPaths = listFiles('android/app/src').filter(filePath =>
      filePath.endsWith('.xml'),
    );
    const fileResources = listFiles(RESOURCE_DIRECTORY).map(filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      return `@${type}/${path.parse(filePath).name}`;
    });
    const valueResources = xmlPaths
      .flatMap(readElements)
      .map(({ name, attributes }) => `@${name}/${attributes.name}`);
    const resources = new Set([...fileResources, ...valueResources]);

    // Names that start with abc_ belong to AppCompat.
    const unresolvedReferences = xmlPaths
      .flatMap(xmlPath => readText(xmlPath).match(/@\w+\/(?!abc_)\w+/g) ?? [])
      .filter(reference => !resources.has(reference));
    assert.deepEqual(unresolvedReferences, []);
  },

  'The Android release has only the camera and vibration permissions': () =>
    assertSameMembers(getReleasePermissions(), [
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
    ]),

  'The Android release removes the ML Kit metrics components': () => {
    const removedNames = getNamesRemovedFromRelease();
    assert.deepEqual(
      METRICS_COMPONENTS.filter(name => !removedNames.includes(name)),
      [],
    );
  },

  'Android does not require camera hardware': () =>
    assertSameMembers(
      findElements(MAIN_MANIFEST, 'uses-feature')
        .filter(({ attributes }) => attributes['android:required'] === 'false')
        .map(getAndroidName),
      ['android.hardware.camera', 'android.hardware.camera.autofocus'],
    ),

  'Android neither backs up nor transfers app data': () => {
    const [application] = findElements(MAIN_MANIFEST, 'application');
    assert.equal(application?.attributes['android:allowBackup'], 'false');
    assert.equal(
      application.attributes['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );

    const rulesPath = `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`;
    for (const sectionName of ['cloud-backup', 'device-transfer']) {
      const rules = findElements(rulesPath, sectionName)
        .flatMap(section => section.children)
        .map(({ name, attributes }) =>
          [name, attributes.domain, attributes.path].join(' '),
        );
      assertSameMembers(
        rules,
        ['root', 'file', 'database', 'sharedpref', 'external'].map(
          domain => `exclude ${domain} .`,
        ),
      );
    }
  },

  'Android hides the window from Recents': () =>
    assertFileContains(
      'android/app/src/main/java/app/doorlight/MainActivity.kt',
      'window.addFlags(WindowManager.LayoutParams.FLAG_SECURE)',
    ),

  'The Android release is signed with the release key': () =>
    assert.match(
      readText('android/app/build.gradle'),
      /release \{\s+signingConfig signingConfigs\.release$/m,
      'buildTypes.release must use signingConfigs.release',
    ),

  'Android declares every language': () =>
    assertSameMembers(
      findElements(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`, 'locale').map(
        getAndroidName,
      ),
      LANGUAGES,
    ),
};
