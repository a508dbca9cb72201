import Sound from 'react-native-sound';
import type { FeedbackSignal, SoundService } from '../../types';
import { tryRead } from '../../utils';

/**
 * Starts loading the tones in the background. `Sound.setCategory` is never
 * called: Android's default mixes with music, and on iOS the call would replace
 * the audio session that AppDelegate sets.
 */
export function createSoundService(): SoundService {
  const tones: Record<FeedbackSignal, Sound | null> = {
    pass: loadTone('tone_pass.wav'),
    passWithoutExpiry: loadTone('tone_pass_without_expiry.wav'),
    underage: loadTone('tone_underage.wav'),
    expired: loadTone('tone_expired.wav'),
  };

  return {
    playTone(signal, volume) {
      // A player that is still playing ignores `play`.
      Object.values(tones).forEach(tone => tone?.stop());
      tones[signal]?.setVolume(volume / 100).play();
    },
  };
}

/** Never throws: this runs at launch, and the app works without sound. */
function loadTone(fileName: string): Sound | null {
  return tryRead(() => new Sound(fileName, Sound.MAIN_BUNDLE), null);
}
