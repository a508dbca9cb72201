import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components';
import { LimitList } from './LimitList';

/** The first-run notice, opened again from Settings. */
export function LimitsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.notice')} exit="back" />
      <LimitList />
    </Screen>
  );
}
