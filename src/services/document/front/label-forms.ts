import { DATE_MASK } from './line-text';
import type { LabelRole } from './tokens';

export interface LabelForm {
  role: LabelRole;
  /** For `ageLimit`, the capture group that matches holds the age. */
  pattern: RegExp;
  isApproximate: boolean;
}

/** A short form counts only before a date, since names and numbers hold it. */
const BEFORE_DATE = `(?=\\W{0,3}${DATE_MASK})`;
const WORD_START = '(?<![A-Z])';
const WORD_END = '(?![A-Z])';
/** 18, 19 or 21. */
const LIMIT_AGE = '([1IL][89]|[2Z][1IL])';
const UNDER = '(?:U|\\b)N[DO0][EF]R';
const UNTIL = 'UNT[I1L]{1,3}';
const EXPIRY_SUFFIX = '(?:\\W{0,2}STATUS)?(?:\\W{0,3}E?X[A-Z]{0,8})?';

function defineLabel(role: LabelRole, sources: string[]): LabelForm {
  const pattern = new RegExp(sources.join('|'), 'g');
  return { role, pattern, isApproximate: false };
}

/** In order of precedence: VISITOR EXPIRES and EXPEDICION are no expiry. */
export const LABEL_FORMS: LabelForm[] = [
  defineLabel('otherExpiry', [
    // TEMP. VISITOR EXPIRES, with either of the first two words misread
    `(?:TE[MN]P|[I1]EMP|${WORD_START}EMP)\\W{0,2}V[A-Z0-9 .]{2,9}?EXP[A-Z]{0,7}`,
    'V[I1L]?S[I1L]?T[O0R][A-Z]?\\W{0,3}EXP[A-Z]{0,7}',
    `TEMP(?!ORARY)\\W{0,2}(?:V[A-Z0-9]{2,7}?(?=\\W|E?XP|$)|[A-Z0-9]{3,8}(?=\\W{0,3}EXP))${EXPIRY_SUFFIX}`,
    `(?:V[I1L]?S[A-Z1]{0,2}|[I1L]S[I1L]T)[O0]R${EXPIRY_SUFFIX}`,
    // STATUS CHECK, HAZMAT ENDORSEMENT EXP, MEDICAL CERTIFICATE EXPIRES
    `${WORD_START}(?:STATUS|HAZMAT|HME|MED(?:ICAL)?)(?: ?(?:CERT|ENDORS)[A-Z]{0,7})?\\W{0,2}(?:EXP[A-Z]{0,7}|CHECK)`,
  ]),
  defineLabel('ageLimit', [
    `${LIMIT_AGE} ?${UNTIL}`,
    `(?:AGE|TURNS) ?${LIMIT_AGE}(?! ?IN)(?: ?ON|\\W{0,2}ANS)?`,
    `${UNDER} ?${LIMIT_AGE}${BEFORE_DATE}`,
  ]),
  defineLabel('issue', [
    `4A\\W{0,2}[I1L]?S[S5]`,
    `(?:[I1L]SS|SSUE|SUED)(?:U?E?D?)(?: ?ON| ?DATE)?${WORD_END}`,
    'DEL[I1L]VR[A-Z]{0,4}|EXPEDI[A-Z]{2,4}|VALIDE ?LE|EMIS ?LE',
    `(?:DEL|REV|DD|REPLACED|RENEWED|FIRST|SINCE)${BEFORE_DATE}`,
    `(?:4A ?[I1L]?[S58]{0,2}|[I1L][58]S|[I1L]S[58])${BEFORE_DATE}`,
  ]),
  defineLabel('birth', [
    `(?:D\\.?[O0]\\.?B|DDN)${WORD_END}`,
    'ATE ?O[FT] ?B[I1L]R?TH|B[I1L]RTH ?DATE|ATE ?DE ?NAISS[A-Z]{0,4}',
    'NACIMIENTO(?<!LUGAR DE NACIMIENTO)',
    `(?:[D0O][O0][BS8]|BORN|NEE? LE|\\(E\\) LE)${BEFORE_DATE}`,
  ]),
  defineLabel('expiry', [
    `(?:EXP(?:[I1L]R[A-Z]{0,5}|RES)?|EPX)(?: ?(?:ON|LE|DATE))?${WORD_END}`,
    "ATE ?O[FT] ?EX[A-Z]{0,8}|CADUCIDAD|VALID (?:UNTIL|THRU|THROUGH)|JUSQU'AU",
    `XP${BEFORE_DATE}`,
  ]),
  {
    ...defineLabel('expiry', [
      `(?:(?<![ST5])EX[A-Z]{0,6}|[A-Z]{0,3}P[I1L]?RES|4B)${BEFORE_DATE}`,
    ]),
    isApproximate: true,
  },
];

/** UNDER 21, AGE 21 IN 2029, or the remains of those and of UNDER 21 UNTIL. */
export const MINOR_NOTICE = new RegExp(
  [
    `(?:${UNDER}|AGE|TURNS)\\W?(?:${LIMIT_AGE}|TWENTY)`,
    `${LIMIT_AGE} ?(?:UNT|IN ?20\\d\\d|(?:ON|ST BIRTHDAY)${BEFORE_DATE})`,
    `(?<!VALID ?)UNT[I1L]{2}`,
  ].join('|'),
);

/** Documents whose numeric dates start with the day. */
export const DAY_FIRST_TITLE = /PASSPORT|PASSEPORT|PASAPORTE|DRIVING ?LICENCE/;
