import {
  createFrameAgreement,
  type AgreedScan,
} from '../../../src/services/document';
import type { DateField, TextScanResult } from '../../../src/types';
import {
  createCandidates,
  createConfirmed,
  createUnconfirmed,
  EMPTY_FIELD,
} from './helpers';

const BIRTH = createConfirmed('1990-01-15');
const OTHER_BIRTH = createConfirmed('2009-02-03');
const EXPIRY = createConfirmed('2030-03-20');
const PAST_EXPIRY = createConfirmed('2020-03-20');

function createFrame(
  birthDate: DateField,
  expiryDate = EMPTY_FIELD,
): TextScanResult {
  return { source: 'front', birthDate, expiryDate };
}

/** Returns the result for the last of `frames`. */
function addFrames(...frames: TextScanResult[]): AgreedScan | null | undefined {
  const agreement = createFrameAgreement();
  return frames.map(frame => agreement.addFrame(frame)).pop();
}

describe('createFrameAgreement', () => {
  it('returns null for the first frame', () => {
    expect(addFrames(createFrame(BIRTH, EXPIRY))).toBeNull();
  });

  it('settles when two frames agree on both dates', () => {
    const frame = createFrame(BIRTH, EXPIRY);

    expect(addFrames(frame, frame)).toEqual({
      result: frame,
      isExpirySettled: true,
    });
  });

  it('returns null for a frame of another card after an agreement', () => {
    expect(
      addFrames(
        createFrame(BIRTH),
        createFrame(BIRTH),
        createFrame(OTHER_BIRTH),
      ),
    ).toBeNull();
  });

  it('returns null for two frames without a birth date', () => {
    expect(
      addFrames(createFrame(EMPTY_FIELD), createFrame(EMPTY_FIELD)),
    ).toBeNull();
  });

  it('agrees on a set of candidates in any order', () => {
    const agreedScan = addFrames(
      createFrame(createCandidates('2009-02-03', '1990-01-15')),
      createFrame(createCandidates('1990-01-15', '2009-02-03')),
    );

    expect(agreedScan?.result.birthDate).toEqual(
      createCandidates('1990-01-15', '2009-02-03'),
    );
  });

  it('leaves the expiry empty and unsettled when no frame has one', () => {
    expect(addFrames(createFrame(BIRTH), createFrame(BIRTH))).toEqual({
      result: createFrame(BIRTH, EMPTY_FIELD),
      isExpirySettled: false,
    });
  });

  it('offers an expiry from one frame as unconfirmed and unsettled', () => {
    expect(
      addFrames(createFrame(BIRTH, PAST_EXPIRY), createFrame(BIRTH)),
    ).toEqual({
      result: createFrame(BIRTH, createUnconfirmed('2020-03-20')),
      isExpirySettled: false,
    });
  });

  it('settles the expiry across a frame that lacks it', () => {
    const frame = createFrame(BIRTH, EXPIRY);

    expect(addFrames(frame, createFrame(BIRTH), frame)).toEqual({
      result: frame,
      isExpirySettled: true,
    });
  });

  it('does not combine the expiry of one card with the birth date of another', () => {
    const otherFrame = createFrame(OTHER_BIRTH, EXPIRY);

    const agreedScan = addFrames(
      otherFrame,
      otherFrame,
      createFrame(BIRTH),
      createFrame(BIRTH),
    );

    expect(agreedScan?.result.expiryDate).toEqual(EMPTY_FIELD);
  });

  it('offers an earlier expiry from one frame beside the agreed one', () => {
    const frame = createFrame(BIRTH, EXPIRY);

    const agreedScan = addFrames(createFrame(BIRTH, PAST_EXPIRY), frame, frame);

    expect(agreedScan?.result.expiryDate).toEqual(
      createCandidates('2020-03-20', '2030-03-20'),
    );
  });

  it('discards a later expiry from one frame', () => {
    const frame = createFrame(BIRTH, PAST_EXPIRY);

    const agreedScan = addFrames(createFrame(BIRTH, EXPIRY), frame, frame);

    expect(agreedScan?.result.expiryDate).toEqual(PAST_EXPIRY);
  });

  it('keeps dates unconfirmed when they are unconfirmed in one frame', () => {
    const unconfirmedFrame = createFrame(
      createUnconfirmed('1990-01-15'),
      createUnconfirmed('2030-03-20'),
    );

    expect(
      addFrames(unconfirmedFrame, createFrame(BIRTH, EXPIRY))?.result,
    ).toEqual(unconfirmedFrame);
  });

  it('marks the birth date unconfirmed when one frame read a later year', () => {
    const agreedScan = addFrames(
      createFrame(createConfirmed('2009-01-15')),
      createFrame(BIRTH),
      createFrame(BIRTH),
    );

    expect(agreedScan?.result.birthDate).toEqual(
      createUnconfirmed('1990-01-15'),
    );
  });

  it('keeps the birth date confirmed after a frame of an unrelated card', () => {
    const agreedScan = addFrames(
      createFrame(OTHER_BIRTH),
      createFrame(BIRTH),
      createFrame(BIRTH),
    );

    expect(agreedScan?.result.birthDate).toEqual(BIRTH);
  });

  it('discards a frame after 60 others', () => {
    const otherFrames = Array.from({ length: 60 }, () =>
      createFrame(OTHER_BIRTH),
    );

    expect(
      addFrames(createFrame(BIRTH), ...otherFrames, createFrame(BIRTH)),
    ).toBeNull();
  });

  it('shares no frames between two agreements', () => {
    createFrameAgreement().addFrame(createFrame(BIRTH));

    expect(createFrameAgreement().addFrame(createFrame(BIRTH))).toBeNull();
  });
});
