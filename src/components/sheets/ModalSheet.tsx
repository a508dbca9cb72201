import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATIONS, useTheme } from '../../themes';
import { PillButton } from '../buttons/PillButton';
import { Columns } from '../containers/Columns';
import { SheetPortal } from './SheetHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const BACKDROP_ENTRY = FadeIn.duration(DURATIONS.enter);

interface ModalSheetProps extends Omit<SheetPanelProps, 'footer'> {
  /** A button shown beside Cancel. */
  action?: ReactNode;
}

/** A sheet over the whole app, tab bar included. It is open while mounted. */
export function ModalSheet({
  action,
  ...panelProps
}: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { onDismiss } = panelProps;

  const handleBackButton = useEffectEvent(onDismiss);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackButton();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  const footer = (
    <Columns>
      <PillButton
        label={t('common.cancel')}
        tone="secondary"
        onPress={onDismiss}
      />
      {action}
    </Columns>
  );

  return (
    <SheetPortal>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Animated.View
          aria-hidden
          entering={BACKDROP_ENTRY}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            tabIndex={-1}
            onPress={onDismiss}
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.backdrop },
            ]}
          />
        </Animated.View>
        <SheetPanel {...panelProps} footer={footer} />
      </View>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
});
