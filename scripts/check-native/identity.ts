import assert from 'node:assert/strict';
import {
  APPLICATION_ID,
  assertFileContains,
  readText,
  type Checks,
} from './check';
import { getReactNativeConfig } from './react-native-config';
import { openAppTarget } from './xcode-project';

export const identityChecks: Checks = {
  [`Both projects use the id ${APPLICATION_ID}`]: () => {
    const { project } = getReactNativeConfig();
    assert.equal(project.android.applicationId, APPLICATION_ID);

    const { buildConfigurationList } = openAppTarget().props;
    for (const { props } of buildConfigurationList.props.buildConfigurations) {
      assert.equal(
        props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
        APPLICATION_ID,
      );
    }
  },

  'Both projects start the component named in app.json': () => {
    const { name }: { name: string } = JSON.parse(readText('app.json'));
    assertFileContains(
      'android/app/src/main/java/app/doorlight/MainActivity.kt',
      `getMainComponentName(): String = "${name}"`,
    );
    assertFileContains(
      'ios/Doorlight/SceneDelegate.swift',
      `withModuleName: "${name}"`,
    );
  },

  // The versionCode has two digits each for minor and patch.
  'The version in app.json converts to an Android versionCode': () => {
    const { version }: { version: string } = JSON.parse(readText('app.json'));
    assert.match(version, /^\d+\.\d{1,2}\.\d{1,2}$/);
  },
};
