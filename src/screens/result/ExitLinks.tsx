import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Touchable, Typography } from '../../components';
import { RADIUS, SIZES } from '../../themes';
import type { ResultExit } from './useResultExit';

interface Link {
  label: string;
  hint?: string;
  Icon: LucideIcon;
  onPress: () => void;
}

interface ExitLinksProps {
  exit: ResultExit;
  color: string;
  isLocked: boolean;
  countdown: { remainingSeconds: number; isPaused: boolean } | null;
  onTogglePause: () => void;
}

export function ExitLinks({
  exit,
  color,
  isLocked,
  countdown,
  onTogglePause,
}: ExitLinksProps): ReactElement {
  const { t } = useTranslation();

  function renderLink({ label, hint, Icon, onPress }: Link): ReactElement {
    return (
      <Touchable
        label={label}
        accessibilityHint={hint}
        disabled={isLocked}
        onPress={onPress}
        style={styles.link}
      >
        <Icon size={18} color={color} />
        <Typography variant="control" color={color}>
          {label}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View style={layoutStyles.spread}>
      {renderLink({
        label: t('common.rescan'),
        Icon: RotateCcw,
        onPress: exit.rescan,
      })}
      {exit.hasSaveFailed &&
        renderLink({
          label: t('result.closeWithoutSaving'),
          Icon: X,
          onPress: exit.closeWithoutSaving,
        })}
      {countdown &&
        renderLink({
          label: countdown.isPaused
            ? t('result.paused')
            : t('result.closingIn', { seconds: countdown.remainingSeconds }),
          hint: t(
            countdown.isPaused ? 'result.resumeHint' : 'result.pauseHint',
          ),
          Icon: countdown.isPaused ? Play : Pause,
          onPress: onTogglePause,
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 2,
    borderRadius: RADIUS.input,
  },
});
