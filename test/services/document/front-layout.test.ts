import { parseTextFrame } from '../../../src/services/document';
import {
  createCandidates,
  createConfirmed,
  createUnconfirmed,
  CURRENT_DATE,
  EMPTY_FIELD,
  parseLines,
} from './helpers';

const EXPECTED = {
  source: 'front',
  birthDate: createConfirmed('1990-01-15'),
  expiryDate: createConfirmed('2030-03-20'),
};

/** Each line is 20 pixels high and 10 pixels wide for each character. */
function parsePositionedLines(
  ...lines: [text: string, x: number, y: number][]
) {
  return parseTextFrame(
    lines.map(([text, x, y]) => ({
      text,
      bounds: { x, y, width: text.length * 10, height: 20 },
    })),
    CURRENT_DATE,
  );
}

describe('parseTextFrame with bounds', () => {
  it('pairs labels with the values below them in any line order', () => {
    expect(
      parsePositionedLines(
        ['01/15/1990', 210, 24],
        ['4b EXP', 0, 0],
        ['3 DOB', 200, 0],
        ['03/20/2030', 10, 24],
      ),
    ).toEqual(EXPECTED);
  });

  it('pairs labels with the values beside them, not those of the next row', () => {
    expect(
      parsePositionedLines(
        ['03/20/2030', 40, 0],
        ['01/15/1990', 40, 24],
        ['DOB', 0, 24],
        ['EXP', 0, 0],
      ),
    ).toEqual(EXPECTED);
  });

  it('pairs by column when each row is one line', () => {
    expect(
      parsePositionedLines(
        ['03/20/2030 01/15/1990', 0, 24],
        ['4b Expires 3 DOB', 0, 0],
      ),
    ).toEqual(EXPECTED);
  });

  it.each([
    ['far below', 0, 200],
    ['far to the right of', 400, 100],
    ['above', 0, 76],
    ['in another column than', 300, 124],
  ])('does not pair a date that is %s the label', (_name, x, y) => {
    const result = parsePositionedLines(
      ['DOB 01/15/1990', 0, 0],
      ['EXP', 0, 100],
      ['03/20/2030', x, y],
    );

    expect(result?.expiryDate).toEqual(createUnconfirmed('2030-03-20'));
  });

  it('does not pair a label with a date to its left', () => {
    const result = parsePositionedLines(
      ['DOB 01/15/1990', 0, 0],
      ['03/20/2030', 0, 100],
      ['EXP', 110, 100],
    );

    expect(result?.expiryDate).toEqual(createUnconfirmed('2030-03-20'));
  });

  it('gives a label only its closest date', () => {
    expect(
      parsePositionedLines(
        ['DOB 01/15/1990', 0, 0],
        ['EXP', 0, 100],
        ['03/20/2030', 40, 100],
        ['03/20/2022', 0, 124],
      ),
    ).toEqual(EXPECTED);
  });

  it('gives a date only its closest label', () => {
    const result = parsePositionedLines(
      ['DOB 01/15/1990', 0, 0],
      ['EXP', 0, 100],
      ['ISS', 0, 124],
      ['03/20/2022', 40, 124],
    );

    expect(result?.expiryDate).toEqual(EMPTY_FIELD);
  });

  it('does not pair a label with the next row when its own value is damaged', () => {
    const result = parsePositionedLines(
      ['DOB 01/15/1990', 0, 0],
      ['EXP 93/2X/2026', 0, 24],
      ['03/20/2030', 0, 48],
    );

    expect(result?.expiryDate).toEqual(createUnconfirmed('2030-03-20'));
  });
});

describe('parseTextFrame without bounds', () => {
  it.each([
    ['each value on the next line', ['DOB', '01/15/1990', 'EXP', '03/20/2030']],
    [
      'a row of labels before a row of values',
      ['EXP', 'DOB', '03/20/2030', '01/15/1990'],
    ],
    [
      'all fields on one line',
      ['DOB 01/15/1990 ISS EXP 03/20/2022 03/20/2030'],
    ],
    [
      'a repeated birth date',
      ['01/15/90', 'DOB 01/15/1990', 'EXP 03/20/2030', '01151990'],
    ],
  ])('reads %s', (_name, lines) => {
    expect(parseLines(...lines)).toEqual(EXPECTED);
  });

  it('prefers chronology when the birth label precedes the issue date', () => {
    expect(
      parseLines('01/15/1990', 'DOB', '03/20/2022', 'EXP 03/20/2030')
        ?.birthDate,
    ).toEqual(createUnconfirmed('1990-01-15'));
  });

  it('offers both dates when the issue and expiry labels are swapped', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP', 'ISS', '03/20/2018', '03/20/2026')
        ?.expiryDate,
    ).toEqual(createCandidates('2018-03-20', '2026-03-20'));
  });

  it('does not confirm a date that either of two labels could own', () => {
    expect(
      parseLines('DOB 01/15/1990', 'ISS EXP 03/20/2030')?.expiryDate,
    ).toEqual(createUnconfirmed('2030-03-20'));
  });

  it('does not confirm a date that is several lines after its label', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP', 'CLASS D', '03/20/2030')?.expiryDate,
    ).toEqual(createUnconfirmed('2030-03-20'));
  });

  it('does not confirm a past date that is far along the line from its label', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP CLASS D END NONE 03/20/2022')
        ?.expiryDate,
    ).toEqual(createUnconfirmed('2022-03-20'));
  });

  it('keeps two expiry labels on one line apart', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP 03/20/2020 EXP 03/20/2030')?.expiryDate,
    ).toEqual(createCandidates('2020-03-20', '2030-03-20'));
  });

  it('offers a past date that a shifted pairing gives to the issue label', () => {
    expect(
      parseLines('03/20/2018', 'ISS', '03/20/2026', 'EXP', 'DOB 01/15/1990')
        ?.expiryDate,
    ).toEqual(createUnconfirmed('2026-03-20'));
  });

  it('offers a future date that follows the issue label', () => {
    expect(
      parseLines('DOB 01/15/1990', 'ISS', '03/20/2030')?.expiryDate,
    ).toEqual(createUnconfirmed('2030-03-20'));
  });

  it('does not confirm pairings when each value precedes its label', () => {
    const result = parseLines(
      'DOB 01/15/1990',
      '03/20/2026',
      'EXP',
      '05/06/2030',
      'Issued',
    );

    expect(result?.expiryDate).toEqual(createUnconfirmed('2030-05-06'));
  });
});
