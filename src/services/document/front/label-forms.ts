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
const WORD_END = '(?![A-Z])';
const LIMIT_AGE = '(18|19|21)';
const EXPIRY_SUFFIX = '(?:\\W{0,2}STATUS)?(?:\\W{0,3}E?X[A-Z]{0,8})?';

function defineLabel(role: LabelRole, sources: string[]): LabelForm {
  const pattern = new RegExp(sources.join('|'), 'g');
  return { role, pattern, isApproximate: false };
}

/** In order of precedence: VISITOR EXPIRES and EXPEDICION are no expiry. */
export const LABEL_FORMS: LabelForm[] = [
  defineLabel('otherExpiry', [
    `TEMP(?!ORARY)\\W{0,2}(?:V[A-Z0-9]{2,7}?(?=\\W|E?XP|$)|[A-Z0-9]{3,8}(?=\\W{0,3}EXP))${EXPIRY_SUFFIX}`,
    `(?:V[I1L]?S[A-Z1]{0,2}|[I1L]S[I1L]T)[O0]R${EXPIRY_SUFFIX}`,
    '(?:STATUS|HAZMAT|MED(?:ICAL)?(?: CERT)?)\\W{1,2}(?:EXP[A-Z]{0,7}|CHECK)',
  ]),
  defineLabel('ageLimit', [
    `${LIMIT_AGE} ?UNT[I1L]{1,3}`,
    `(?:AGE|TURNS) ?${LIMIT_AGE}(?! ?IN)(?: ?ON|\\W{0,2}ANS)?`,
    `UNDER ?${LIMIT_AGE}${BEFORE_DATE}`,
  ]),
  defineLabel('issue', [
    `4A\\W{0,2}[I1L]?S[S5]`,
    `(?:[I1L]SS|SSUE|SUED)(?:U?E?D?)(?: ?ON| ?DATE)?${WORD_END}`,
    'DEL[I1L]VR[A-Z]{0,4}|EXPEDI[A-Z]{2,4}|VALIDE ?LE|EMIS ?LE',
    `(?:DEL|REV|DD|REPLACED|RENEWED|FIRST|SINCE)${BEFORE_DATE}`,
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

/** UNDER 21, AGE 21 IN 2029, or the remains of UNDER 21 UNTIL. */
export const MINOR_NOTICE =
  /UNDER ?(?:18|19|21)|(?:18|19|21) ?UNT|(?:AGE|TURNS) ?(?:18|19|21)/;
