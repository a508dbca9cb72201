import type * as FileSystem from 'react-native-fs';

/** Contents by path. A directory has null contents. */
export const entries = new Map<string, string | null>();

function listPathsUnder(directory: string): string[] {
  return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
}

function assertExists(path: string): void {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function createFile(path: string, contents: string | null): void {
  assertExists(path.slice(0, path.lastIndexOf('/')));
  entries.set(path, contents);
}

/** react-native-fs in memory, with the stricter rules of its iOS side. */
export const fileSystemMock = {
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp',

  exists: async path => entries.has(path),

  mkdir: async path => {
    entries.set(path, null);
  },

  writeFile: async (path, contents) => createFile(path, contents),

  moveFile: async (source, destination) => {
    assertExists(source);
    if (entries.has(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    createFile(destination, entries.get(source) ?? null);
    entries.delete(source);
  },

  unlink: async path => {
    assertExists(path);
    [path, ...listPathsUnder(path)].forEach(entry => entries.delete(entry));
  },

  readDir: async directory =>
    listPathsUnder(directory).map(
      path =>
        ({
          path,
          name: path.slice(directory.length + 1),
        } as FileSystem.ReadDirItem),
    ),
} satisfies Partial<typeof FileSystem>;
