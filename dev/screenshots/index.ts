// Captures every screen and state: npm run screenshots [-- profile ...]
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { LANGUAGES, RELEASE_DATE } from '../../src/constants';
import type { Appearance, Language } from '../../src/types';
import { createDriver } from '../preview/driver';
import { createSamplePdfHtml } from '../preview/sample-pdf';
import { runWithPreview } from '../preview/server';
import {
  tourCameraStates,
  tourContinuousScan,
  tourCrash,
  tourFirstLaunch,
  tourManualEntry,
  tourResults,
  tourTextScan,
} from './capture-tours';
import {
  tourCheck,
  tourClockWarning,
  tourEmptyFilter,
  tourReports,
  tourSettings,
} from './history-tours';

const OUTPUT_DIRECTORY = 'output/screenshots';
const ANIMATION_TIMEOUT_MS = 450;

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phone: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
};

interface Profile {
  device: keyof typeof DEVICES;
  appearance: Appearance;
  language: Language;
  fontScale?: number;
}

const PROFILES: Record<string, Profile> = {
  dark: { device: 'phone', appearance: 'dark', language: 'en' },
  light: { device: 'phone', appearance: 'light', language: 'en' },
  french: { device: 'phone', appearance: 'dark', language: 'fr' },
  small: { device: 'small', appearance: 'dark', language: 'en' },
  'small-french': { device: 'small', appearance: 'light', language: 'fr' },
  'small-spanish': { device: 'small', appearance: 'dark', language: 'es' },
  tablet: { device: 'tablet', appearance: 'light', language: 'en' },
  'large-text': {
    device: 'phone',
    appearance: 'dark',
    language: 'en',
    fontScale: 2,
  },
  'small-large-text': {
    device: 'small',
    appearance: 'dark',
    language: 'fr',
    fontScale: 2,
  },
};

/** Each tour starts and ends on Check, with the history of the earlier ones. */
const TOURS = [
  tourFirstLaunch,
  tourCameraStates,
  tourResults,
  tourEmptyFilter,
  tourTextScan,
  tourManualEntry,
  tourCheck,
  tourReports,
  tourSettings,
  tourContinuousScan,
  tourCrash,
  tourClockWarning,
];

async function captureProfile(
  browser: Browser,
  url: string,
  [profileName, profile]: [string, Profile],
): Promise<void> {
  const { viewport, insets } = DEVICES[profile.device];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: profile.language,
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.clock.install({ time: `${RELEASE_DATE}T23:40:00` });
  await page.addInitScript(
    `localStorage['settings/appearance'] = '"${profile.appearance}"'`,
  );
  await page.goto(`${url}?fontScale=${profile.fontScale ?? 1}`);

  let screenshotCount = 0;
  async function capture(name: string): Promise<void> {
    screenshotCount += 1;
    const fileName = `${String(screenshotCount).padStart(2, '0')}-${name}.png`;
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page
      .locator('#phone')
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, profileName, fileName) });
  }
  const driver = { ...createDriver(page, profile.language), capture };
  for (const runTour of TOURS) {
    await runTour(driver);
  }
  await page.close();
  console.log(`${profileName}: ${screenshotCount} screenshots`);
}

async function printPdfs(browser: Browser): Promise<void> {
  const page = await browser.newPage();
  for (const language of LANGUAGES) {
    for (const range of ['today', 'week', 'month'] as const) {
      await page.setContent(createSamplePdfHtml(range, language));
      await page.pdf({
        path: path.join(OUTPUT_DIRECTORY, 'pdf', `${language}-${range}.pdf`),
        preferCSSPageSize: true,
      });
    }
  }
}

const requestedNames = process.argv.slice(2);
const profiles = Object.entries(PROFILES).filter(
  ([name]) => requestedNames.length === 0 || requestedNames.includes(name),
);

runWithPreview('dev', async (browser, url) => {
  for (const profile of profiles) {
    await captureProfile(browser, url, profile);
  }
  await printPdfs(browser);
  console.log(`Written to ${OUTPUT_DIRECTORY}`);
});
