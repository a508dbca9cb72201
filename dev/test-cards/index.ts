/** Writes printable specimen documents for testing the app on a phone. */
import path from 'node:path';
import { getCurrentDate } from '../../src/utils';
import { launchBrowser } from '../browser';
import { renderSheets } from './sheet-html';
import { createSpecimens } from './specimens';

const OUTPUT_PATH = path.resolve(__dirname, '../../output/test-cards.pdf');

async function writeTestCards(): Promise<void> {
  const currentDate = getCurrentDate();
  const html = renderSheets(createSpecimens(currentDate), currentDate);

  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    await page.pdf({ path: OUTPUT_PATH, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${OUTPUT_PATH}`);
}

writeTestCards().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
