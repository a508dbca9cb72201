import type { TourDriver } from './tour';

export async function tourFirstLaunch(app: TourDriver): Promise<void> {
  await app.capture('notice');
  await app.press('notice.accept');
  await app.capture('check-first-day');
  await app.press('tabs.Reports', 'tab');
  await app.capture('reports-empty');
  await app.press('tabs.Check', 'tab');
}

export async function tourCameraStates(app: TourDriver): Promise<void> {
  await app.clickControl('Leave the permission prompt open');
  await app.press('check.scanBarcode');
  await app.capture('camera-request');
  await app.clickControl('Leave the permission prompt open');
  await app.clickControl('Deny camera permission');
  await app.capture('camera-denied');
  await app.clickControl('Deny camera permission');
  await app.capture('barcode');
  await app.advanceClock(10_000);
  await app.press('camera.torch', 'switch');
  await app.capture('barcode-timed-out');
  await app.clickControl('Boarding pass');
  await app.capture('barcode-unsupported');
  for (const fault of ['unavailable', 'busy', 'error']) {
    await app.clickControl(`Camera ${fault}`);
    await app.capture(`camera-${fault}`);
  }
  await app.press('common.close');
}

export async function tourResults(app: TourDriver): Promise<void> {
  const samples = {
    'result-pass': 'Adult licence',
    'result-no-expiry': 'Birthday licence, no expiry',
    'result-underage': 'Underage licence',
    'result-expired': 'Lapsed licence',
    'result-expired-underage': 'Lapsed underage licence',
  };
  await app.press('check.scanBarcode');
  for (const [name, sample] of Object.entries(samples)) {
    await app.clickControl(sample);
    await app.capture(name);
    await app.press('common.rescan');
  }
  await app.clickControl('Adult licence');
  await app.page.locator('#phone').getByRole('heading').last().click();
  await app.capture('result-paused');
  await app.clickControl('Fail storage writes');
  await app.press('result.allow');
  await app.capture('result-save-failed');
  await app.clickControl('Fail storage writes');
  await app.press('result.allow');
  await app.advanceClock(5000);
}

export async function tourTextScan(app: TourDriver): Promise<void> {
  await app.press('check.scanFront');
  await app.capture('text-searching');
  await app.advanceClock(15_000);
  await app.capture('text-timed-out');
  const samples = {
    confirm: 'Licence front',
    'confirm-no-expiry': 'Licence front, no expiry',
    'confirm-unconfirmed': 'Passport zone, bad check digit',
    'confirm-candidates': 'Licence front, ambiguous',
  };
  for (const [name, sample] of Object.entries(samples)) {
    await app.clickControl(sample);
    await app.advanceClock(2000);
    await app.capture(name);
    await app.press('common.rescan');
  }
  await app.press('common.close');
}

export async function tourManualEntry(app: TourDriver): Promise<void> {
  await app.press('check.enterManually');
  await app.capture('manual-empty');
  await app.fill('dates.birth', '07141998');
  await app.fill('dates.optionalExpiry', '02302029');
  await app.capture('manual-error');
  await app.press('common.back');
}

export async function tourContinuousScan(app: TourDriver): Promise<void> {
  await app.press('tabs.Settings', 'tab');
  await app.press('settings.continuousScan', 'switch');
  await app.press('tabs.Check', 'tab');
  await app.press('check.scanBarcode');
  await app.clickControl('Underage licence');
  await app.press('result.deny');
  await app.clickControl('Underage licence');
  await app.capture('barcode-previous-check');
  await app.press('common.close');
}

export async function tourCrash(app: TourDriver): Promise<void> {
  await app.clickControl('Crash the result screen');
  await app.press('check.scanBarcode');
  await app.clickControl('Adult licence');
  await app.capture('error-boundary');
  await app.press('common.tryAgain');
}
