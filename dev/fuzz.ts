// Usage: npm run fuzz -- [seconds]
import fc from 'fast-check';
import {
  barcodeProperty,
  textFrameProperty,
} from '../test/services/document/parser-properties';

const DEFAULT_DURATION_SECONDS = 60;

/** Prints the run count, or the seed and the smallest failing input. */
function fuzzParser<Inputs>(
  name: string,
  property: fc.IProperty<Inputs>,
  durationMs: number,
): void {
  const details = fc.check(property, {
    numRuns: Infinity,
    interruptAfterTimeLimit: durationMs,
  });
  if (details.failed) {
    console.error(`${name}: ${fc.defaultReportMessage(details)}`);
    process.exitCode = 1;
  } else {
    console.log(`${name}: ${details.numRuns} inputs, no failure`);
  }
}

const durationSeconds = Number(process.argv[2] ?? DEFAULT_DURATION_SECONDS);
if (!(durationSeconds > 0)) {
  console.error(`seconds must be a positive number, got ${process.argv[2]}`);
  process.exit(2);
}
const durationMsPerParser = (durationSeconds * 1000) / 2;
fuzzParser('parseBarcode', barcodeProperty, durationMsPerParser);
fuzzParser('parseTextFrame', textFrameProperty, durationMsPerParser);
