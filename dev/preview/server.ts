import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../browser';

const CONFIG_FILE = path.resolve('dev/vite.config.mts');

/** Serves a production build of the page in `pageDirectory` during `action`. */
export async function runWithPreview<Result>(
  pageDirectory: string,
  action: (browser: Browser, url: string) => Promise<Result>,
  browserArgs?: string[],
): Promise<Result> {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'doorlight-preview-'));
  const config = {
    configFile: CONFIG_FILE,
    root: path.resolve(pageDirectory),
    logLevel: 'error' as const,
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  const browser = await launchBrowser(browserArgs);
  try {
    return await action(browser, server.resolvedUrls?.local[0] ?? '');
  } finally {
    await browser.close();
    await server.close();
    await rm(outDir, { recursive: true });
  }
}
