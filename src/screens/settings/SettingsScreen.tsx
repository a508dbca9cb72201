import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import { layoutStyles, Screen, Typography } from '../../components';
import { SPACING } from '../../themes';
import { CheckingGroup } from './CheckingGroup';
import { FeedbackGroup } from './FeedbackGroup';
import { GeneralGroup } from './GeneralGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <ScrollView
        contentContainerStyle={[
          layoutStyles.content,
          layoutStyles.tabContent,
          styles.groups,
        ]}
      >
        <Typography role="heading" variant="title">
          {t('tabs.Settings')}
        </Typography>
        <FeedbackGroup />
        <CheckingGroup />
        <GeneralGroup />
        <Typography variant="label" isSecondary isCentered>
          {t('settings.version', { version })}
        </Typography>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.gap },
});
