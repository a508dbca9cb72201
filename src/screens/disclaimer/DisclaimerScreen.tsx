import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles, PillButton, Screen } from '../../components';
import { useUpdateSettings } from '../../hooks';
import { LimitList } from './LimitList';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <LimitList />
      <View style={[layoutStyles.content, layoutStyles.footer]}>
        <PillButton
          label={t('notice.accept')}
          onPress={() => updateSettings({ disclaimerAccepted: true })}
        />
      </View>
    </Screen>
  );
}
