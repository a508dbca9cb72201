import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveProjectPath } from './project-paths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns stdout. Throws with all output when the exit code is not 0. */
export function runCommand(executable: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(executable, args, {
    cwd: resolveProjectPath(),
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const command = [executable, ...args].join(' ');
    throw new Error(`${command} exited with ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(
  scriptPath: string,
  args: string[],
): string {
  return runCommand(process.execPath, [
    resolveProjectPath('node_modules/react-native', scriptPath),
    ...args,
  ]);
}

/** Deletes the directory when `callback` returns or throws. */
export function withTemporaryDirectory(
  callback: (directory: string) => void,
): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'doorlight-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
