import assert from 'node:assert/strict';
import path from 'node:path';
import {
  PBXFileReference,
  PBXVariantGroup,
  XcodeProject,
  type PBXBuildFile,
  type PBXNativeTarget,
} from '@bacons/xcode';
import { parse as parsePlist, type PlistObject } from 'plist';
import { resolveProjectPath } from '../project-paths';
import { readText } from './check';

export const IOS_APP_DIRECTORY = resolveProjectPath('ios/Doorlight');

export function openAppTarget(): PBXNativeTarget {
  const target = XcodeProject.open(
    resolveProjectPath('ios/Doorlight.xcodeproj/project.pbxproj'),
  ).rootObject.getMainAppTarget('ios');
  assert.ok(target, 'The Xcode project has no iOS app target');
  return target;
}

function getFilePaths({ props: { fileRef } }: PBXBuildFile): string[] {
  // getRealPath throws for the localized files of a variant group.
  if (PBXVariantGroup.is(fileRef)) {
    return fileRef.props.children.map(({ props }) =>
      resolveProjectPath('ios', props.path ?? ''),
    );
  }
  assert.ok(PBXFileReference.is(fileRef), 'A build file has no file reference');
  return [fileRef.getRealPath()];
}

/** Returns the absolute paths of the files that the app compiles or bundles. */
export function getTargetFiles(): string[] {
  const target = openAppTarget();
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .flatMap(getFilePaths);
}

/** `fileName` is a dictionary property list in ios/Doorlight. */
export function readPlist(fileName: string): PlistObject {
  const xml = readText(path.join(IOS_APP_DIRECTORY, fileName));
  return parsePlist(xml) as PlistObject;
}

export function readInfoPlistArray(key: string): string[] {
  const value = readPlist('Info.plist')[key];
  assert.ok(Array.isArray(value), `${key} in Info.plist is not an array`);
  return value.map(String);
}
