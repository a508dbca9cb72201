import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components';
import { VIBRATION_STRENGTHS } from '../../constants';
import { useFeedback, useSettings, useUpdateSettings } from '../../hooks';
import { SPACING } from '../../themes';
import type { VibrationStrength } from '../../types';
import { SettingsGroup } from './rows/SettingsGroup';
import { SwitchRow } from './rows/SwitchRow';
import { VolumeSlider } from './VolumeSlider';

export function FeedbackGroup(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { playPattern, playTone } = useFeedback();

  function selectStrength(vibrationStrength: VibrationStrength): void {
    updateSettings({ vibrationStrength });
    playPattern('pass', vibrationStrength);
  }

  return (
    <SettingsGroup title={t('settings.groups.feedback')}>
      <View style={settings.vibrationOn && styles.withStrength}>
        <SwitchRow
          icon={Vibrate}
          label={t('settings.vibration')}
          isOn={settings.vibrationOn}
          onChange={vibrationOn => updateSettings({ vibrationOn })}
        />
        {settings.vibrationOn && (
          <SegmentedControl
            isOnCard
            label={t('settings.strength')}
            options={VIBRATION_STRENGTHS}
            selected={settings.vibrationStrength}
            getOptionLabel={strength => t(`settings.strengths.${strength}`)}
            onSelect={selectStrength}
          />
        )}
      </View>
      <View>
        <SwitchRow
          icon={Volume2}
          label={t('settings.sound')}
          isOn={settings.soundOn}
          onChange={soundOn => updateSettings({ soundOn })}
        />
        {settings.soundOn && (
          <VolumeSlider
            volume={settings.soundVolume}
            onChange={soundVolume => updateSettings({ soundVolume })}
            onRelease={volume => playTone('pass', volume)}
          />
        )}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  withStrength: { paddingBottom: SPACING.gap },
});
