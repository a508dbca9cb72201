import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, 'chromium'))
    .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export function launchBrowser(args: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args,
  });
}
