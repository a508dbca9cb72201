import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton, Typography } from '../../components';
import { AUTO_RETURN_RANGE } from '../../constants';
import { useServices, useSettings, useUpdateSettings } from '../../hooks';
import { ignoreFailure } from '../../utils';
import { RowLayout } from './rows/RowLayout';
import { SettingsGroup } from './rows/SettingsGroup';
import { SwitchRow } from './rows/SwitchRow';

export function CheckingGroup(): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { autoReturnSeconds: seconds, continuousScanOn } = useSettings();
  const updateSettings = useUpdateSettings();

  function changeSeconds(autoReturnSeconds: number): void {
    updateSettings({ autoReturnSeconds });
    ignoreFailure(() =>
      screenReader.announce(
        t('settings.seconds', { seconds: autoReturnSeconds }),
      ),
    );
  }

  return (
    <SettingsGroup title={t('settings.groups.checking')}>
      <RowLayout icon={Timer} label={t('settings.autoReturn')}>
        <View style={styles.stepper}>
          <RoundButton
            label={t('settings.decrease')}
            icon={Minus}
            isDisabled={seconds <= AUTO_RETURN_RANGE.min}
            onPress={() => changeSeconds(seconds - 1)}
          />
          <Typography weight="bold" isCentered style={styles.seconds}>
            {t('settings.seconds', { seconds })}
          </Typography>
          <RoundButton
            label={t('settings.increase')}
            icon={Plus}
            isDisabled={seconds >= AUTO_RETURN_RANGE.max}
            onPress={() => changeSeconds(seconds + 1)}
          />
        </View>
      </RowLayout>
      <SwitchRow
        icon={Repeat}
        label={t('settings.continuousScan')}
        description={t('settings.continuousScanHint')}
        isOn={continuousScanOn}
        onChange={isOn => updateSettings({ continuousScanOn: isOn })}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  seconds: { minWidth: 40, paddingHorizontal: 2 },
});
