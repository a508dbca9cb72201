import { createFrontText } from '../fixtures/documents';
import { emitTextFrames, launchApp, leaveResult, press } from './app';
import { advanceTime } from './device';

export const DATES = { birthDate: '1998-07-14', expiryDate: '2031-03-02' };
export const FRONT = createFrontText(DATES);
export const EXPIRY_TIMEOUT_MS = 1500;

export async function scanFrames(...frames: string[][]) {
  const services = await launchApp();
  await press('Scan front/passport');
  await emitTextFrames(services, ...frames);
  return services;
}

export async function openSheet(lines: string[]) {
  const services = await scanFrames(lines, lines);
  await advanceTime(EXPIRY_TIMEOUT_MS);
  return services;
}

export async function confirmAndAllow() {
  await press('Confirm');
  await leaveResult('Allow');
}
