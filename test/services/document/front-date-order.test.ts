import { createConfirmed, createUnconfirmed, parseLines } from './helpers';

describe('parseTextFrame with a numeric date that fits both orders', () => {
  it('does not confirm a birth date that is underage when read day first', () => {
    expect(parseLines('DOB 01/09/2006', 'EXP 01/09/2030')?.birthDate).toEqual(
      createUnconfirmed('2006-01-09'),
    );
  });

  it('does not confirm an expiry that is past when read day first', () => {
    expect(parseLines('DOB 05/01/1990', 'EXP 05/01/2027')?.expiryDate).toEqual(
      createUnconfirmed('2027-05-01'),
    );
  });

  it('confirms it when another date can only be month first', () => {
    expect(parseLines('DOB 01/09/2006', 'ISS 03/20/2022')?.birthDate).toEqual(
      createConfirmed('2006-01-09'),
    );
  });

  it('confirms it when both orders give the same outcome', () => {
    expect(parseLines('DOB 01/09/1990')?.birthDate).toEqual(
      createConfirmed('1990-01-09'),
    );
  });

  it.each(['PASSPORT', 'PASSEPORT', 'DRIVING LICENCE'])(
    'offers the day-first reading below the title %s',
    title => {
      expect(parseLines(title, 'Date of birth 01/09/1990')?.birthDate).toEqual(
        createUnconfirmed('1990-09-01'),
      );
    },
  );

  it('ignores the title when another date can only be month first', () => {
    expect(
      parseLines('PASSPORT', 'DOB 01/09/1990', 'EXP 03/20/2030')?.birthDate,
    ).toEqual(createConfirmed('1990-01-09'));
  });
});
