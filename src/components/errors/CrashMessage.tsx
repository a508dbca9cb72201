import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { clearCheck } from '../../redux';
import { SPACING, useTheme } from '../../themes';
import { PillButton } from '../buttons/PillButton';
import { MessagePage } from '../messages/MessagePage';

interface CrashMessageProps {
  onRetry: () => void;
}

export function CrashMessage({ onRetry }: CrashMessageProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(clearCheck());
  }, [dispatch]);

  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <MessagePage
        icon={CircleAlert}
        title={t('crash.title')}
        text={t('crash.text')}
      >
        <PillButton label={t('common.tryAgain')} onPress={onRetry} />
      </MessagePage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingBottom: SPACING.gap },
});
