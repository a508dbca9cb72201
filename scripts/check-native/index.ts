/** Checks the native projects as far as is possible without their SDKs. */
import { androidChecks } from './android';
import { assetChecks } from './assets';
import { autolinkingChecks } from './autolinking';
import { identityChecks } from './identity';
import { iosChecks } from './ios';

const checks = {
  ...identityChecks,
  ...autolinkingChecks,
  ...androidChecks,
  ...iosChecks,
  ...assetChecks,
};

for (const [requirement, runCheck] of Object.entries(checks)) {
  try {
    runCheck();
    console.log(`ok    ${requirement}`);
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`FAIL  ${requirement}\n${message}\n`);
    process.exitCode = 1;
  }
}
