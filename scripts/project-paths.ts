import path from 'node:path';

/** Returns the absolute path of `segments`, relative to the project root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export const FONT_DIRECTORY = resolveProjectPath('assets/fonts');
export const TONE_DIRECTORY = resolveProjectPath('assets/tones');

// Gradle packages copies of both; the Xcode project references the originals.
export const ANDROID_FONT_DIRECTORY = resolveProjectPath(
  'android/app/src/main/assets/fonts',
);
export const ANDROID_TONE_DIRECTORY = resolveProjectPath(
  'android/app/src/main/res/raw',
);
