import type { ParseKeys } from 'i18next';
import type { Page } from 'playwright-core';
import { createI18n } from '../../src/i18n';
import type { Language } from '../../src/types';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

export interface Driver {
  page: Page;
  /** Presses the last control whose label contains the translation. */
  press(labelKey: ParseKeys, role?: Role): Promise<void>;
  fill(labelKey: ParseKeys, text: string): Promise<void>;
  /** Clicks a button or checkbox of the control panel. */
  clickControl(label: string): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  scrollToText(textKey: ParseKeys): Promise<void>;
}

export function createDriver(page: Page, language: Language): Driver {
  const { t } = createI18n(language);
  return {
    page,
    press: (labelKey, role = 'button') =>
      page
        .locator('#phone')
        .getByRole(role, { name: t(labelKey) })
        .last()
        .click(),
    fill: (labelKey, text) =>
      page.getByRole('textbox', { name: t(labelKey) }).fill(text),
    clickControl: label =>
      page
        .locator('#panel')
        .getByText(label, { exact: true })
        .dispatchEvent('click'),
    advanceClock: durationMs => page.clock.fastForward(durationMs),
    scrollToText: textKey =>
      page
        .getByText(t(textKey), { exact: true })
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'center' })),
  };
}
