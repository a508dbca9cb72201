import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks';
import { DARK_COLORS, RADIUS, SIZES, SPACING } from '../../themes';
import { layoutStyles } from '../containers/layout-styles';
import { Typography } from '../texts/Typography';

interface ToastContent {
  kind: 'success' | 'error';
  messageKey: ParseKeys;
}

export function showToast(
  kind: ToastContent['kind'],
  messageKey: ParseKeys,
): void {
  Toast.show({ type: 'message', props: { kind, messageKey } });
}

function ToastMessage({ kind, messageKey }: ToastContent): ReactElement {
  const { t } = useTranslation();
  const message = t(messageKey);
  useAnnouncement(message);
  return (
    <View role="alert" style={[layoutStyles.row, styles.toast]}>
      {kind === 'success' ? (
        <CircleCheck size={22} color={DARK_COLORS.green} />
      ) : (
        <CircleAlert size={22} color={DARK_COLORS.red} />
      )}
      <Typography variant="control" color={DARK_COLORS.text}>
        {message}
      </Typography>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.small} />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: SIZES.touchTarget,
    marginHorizontal: SPACING.edge,
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
});
