import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement, useFeedback, useSettings } from '../../hooks';
import type { OpenCheck } from '../../redux';

/** Vibrates, plays the tone and announces the outcome once it has rendered. */
export function useResultFeedback({ evaluation, record }: OpenCheck): void {
  const { t } = useTranslation();
  const settings = useSettings();
  const { playPattern, playTone } = useFeedback();
  const { outcome, expiryDetected } = record;

  const playFeedback = useEffectEvent(() => {
    const signal =
      outcome === 'pass' && !expiryDetected ? 'passWithoutExpiry' : outcome;
    if (settings.vibrationOn) {
      playPattern(signal, settings.vibrationStrength);
    }
    if (settings.soundOn) {
      playTone(signal, settings.soundVolume);
    }
  });
  useEffect(() => playFeedback(), []);

  const sentences = [
    t(`outcome.${outcome}`),
    t('result.age', { count: evaluation.age }),
    outcome === 'expired' && evaluation.isUnderage && t('result.alsoUnderage'),
    !expiryDetected && t('result.noExpiry'),
  ];
  useAnnouncement(sentences.filter(Boolean).join('. '));
}
