import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Typography } from '../../components';
import { VOLUME_RANGE } from '../../constants';
import { SPACING, useTheme } from '../../themes';

interface VolumeSliderProps {
  volume: number;
  onChange: (volume: number) => void;
  /** Called when the thumb is released. */
  onRelease: (volume: number) => void;
}

export function VolumeSlider({
  volume,
  onChange,
  onRelease,
}: VolumeSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Feeding each change back to the native slider makes its thumb jitter.
  const [initialVolume] = useState(volume);
  return (
    <View style={[layoutStyles.row, styles.row]}>
      <Slider
        accessibilityLabel={t('settings.volume')}
        aria-valuenow={volume}
        value={initialVolume}
        minimumValue={VOLUME_RANGE.min}
        maximumValue={VOLUME_RANGE.max}
        step={1}
        tapToSeek
        thumbSize={24}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        onValueChange={value => onChange(Math.round(value))}
        onSlidingComplete={value => onRelease(Math.round(value))}
        style={layoutStyles.fill}
      />
      <Typography aria-hidden isSecondary style={styles.value}>
        {volume}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACING.small },
  value: { minWidth: 30, flexShrink: 0, textAlign: 'right' },
});
