// Drives a production build of the preview from first launch to an export.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import type { Browser, Page } from 'playwright-core';
import { LANGUAGES } from '../src/constants';
import { createDriver } from './preview/driver';
import { createSamplePdfHtml } from './preview/sample-pdf';
import { runWithPreview } from './preview/server';

/** The size at which iOS lays out a Letter page, the smaller of the two. */
const PDF_PAGE_SIZE = { width: 765, height: 990 };

async function checkAndExport(page: Page): Promise<void> {
  const app = createDriver(page, 'en');
  await app.press('notice.accept');
  await app.press('check.scanBarcode');
  await app.clickControl('Underage licence');
  await page.getByRole('heading', { name: 'UNDER 21' }).waitFor();
  await app.press('result.deny');
  await page.reload();
  await app.press('tabs.Reports', 'tab');
  await app.press('reports.export');
  const download = page.waitForEvent('download');
  await app.press('export.csv.title');
  assert.match(
    await readFile(await (await download).path(), 'utf8'),
    /,0,1,1,0,0\r\n$/,
  );
}

async function testMainFlow(browser: Browser, url: string): Promise<void> {
  const page = await browser.newPage({ locale: 'en-US' });
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('request', request => {
    if (!request.url().startsWith(url)) {
      problems.push(`Request to ${request.url()}`);
    }
  });
  await page.goto(url);
  await checkAndExport(page);
  assert.deepEqual(problems, []);
}

async function testPdfHeight(browser: Browser): Promise<void> {
  const page = await browser.newPage({ viewport: PDF_PAGE_SIZE });
  for (const language of LANGUAGES) {
    await page.setContent(createSamplePdfHtml('month', language));
    const height = await page.evaluate(() => document.body.offsetHeight);
    assert.ok(
      height < PDF_PAGE_SIZE.height,
      `The 30-day PDF in ${language} is ${height} pixels high`,
    );
  }
}

runWithPreview('dev', async (browser, url) => {
  await testMainFlow(browser, url);
  await testPdfHeight(browser);
  console.log('Smoke test passed');
});
