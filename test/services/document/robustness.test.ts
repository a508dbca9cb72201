import fc from 'fast-check';
import { parseLines } from './helpers';
import { barcodeProperty, textFrameProperty } from './parser-properties';

const BIRTH_LINE = 'DOB 01/15/1990';

describe('mutated and random input', () => {
  it('makes parseBarcode neither throw nor return an invalid date', () => {
    expect(() => fc.assert(barcodeProperty, { numRuns: 1000 })).not.toThrow();
  });

  it('makes parseTextFrame neither throw nor return an invalid date', () => {
    expect(() => fc.assert(textFrameProperty, { numRuns: 1000 })).not.toThrow();
  });
});

describe('the size limits of parseTextFrame', () => {
  it('returns null for a frame without lines', () => {
    expect(parseLines()).toBeNull();
  });

  it('reads a frame of 300 lines', () => {
    expect(
      parseLines(BIRTH_LINE, ...Array<string>(299).fill('SAMPLE'))?.birthDate
        .value,
    ).toBe('1990-01-15');
  });

  it('returns null for a frame of 301 lines', () => {
    expect(
      parseLines(BIRTH_LINE, ...Array<string>(300).fill('SAMPLE')),
    ).toBeNull();
  });

  it('reads a frame of 20 KB', () => {
    expect(parseLines(BIRTH_LINE.padEnd(20_479), 'X')?.birthDate.value).toBe(
      '1990-01-15',
    );
  });

  it('returns null for a frame over 20 KB', () => {
    expect(parseLines(BIRTH_LINE.padEnd(20_480), 'X')).toBeNull();
  });
});
