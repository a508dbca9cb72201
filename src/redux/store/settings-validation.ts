import {
  APPEARANCES,
  AUTO_RETURN_RANGE,
  LANGUAGE_SETTINGS,
  VIBRATION_STRENGTHS,
  VOLUME_RANGE,
} from '../../constants';
import type { Settings } from '../../types';

type Validator = (value: unknown) => boolean;

function acceptOneOf(options: readonly unknown[]): Validator {
  return value => options.includes(value);
}

function acceptInteger({ min, max }: { min: number; max: number }): Validator {
  return value =>
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= min &&
    value <= max;
}

const isBoolean = acceptOneOf([true, false]);

export const SETTING_VALIDATORS: Record<keyof Settings, Validator> = {
  disclaimerAccepted: isBoolean,
  vibrationOn: isBoolean,
  vibrationStrength: acceptOneOf(VIBRATION_STRENGTHS),
  soundOn: isBoolean,
  soundVolume: acceptInteger(VOLUME_RANGE),
  autoReturnSeconds: acceptInteger(AUTO_RETURN_RANGE),
  continuousScanOn: isBoolean,
  appearance: acceptOneOf(APPEARANCES),
  language: acceptOneOf(LANGUAGE_SETTINGS),
};
