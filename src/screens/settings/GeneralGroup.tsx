import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCES, LANGUAGE_SETTINGS } from '../../constants';
import { useSettings, useUpdateSettings } from '../../hooks';
import type { RootNavigation } from '../../navigation';
import { ClearHistorySheet } from './ClearHistorySheet';
import { LinkRow } from './rows/LinkRow';
import { PickerRow } from './rows/PickerRow';
import { SettingsGroup } from './rows/SettingsGroup';

export function GeneralGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isClearing, setIsClearing] = useState(false);
  return (
    <>
      <SettingsGroup title={t('settings.groups.app')}>
        <PickerRow
          icon={Moon}
          label={t('settings.appearance')}
          options={APPEARANCES}
          selected={settings.appearance}
          getOptionLabel={option => t(`settings.appearances.${option}`)}
          onSelect={appearance => updateSettings({ appearance })}
        />
        <PickerRow
          icon={Languages}
          label={t('settings.language')}
          options={LANGUAGE_SETTINGS}
          selected={settings.language}
          getOptionLabel={option => t(`settings.languages.${option}`)}
          onSelect={language => updateSettings({ language })}
        />
        <LinkRow
          icon={Info}
          label={t('settings.notice')}
          onPress={() => navigation.navigate('Limits')}
        />
        <LinkRow
          icon={Trash}
          label={t('settings.clearHistory')}
          isDestructive
          onPress={() => setIsClearing(true)}
        />
      </SettingsGroup>
      {isClearing && (
        <ClearHistorySheet onDismiss={() => setIsClearing(false)} />
      )}
    </>
  );
}
