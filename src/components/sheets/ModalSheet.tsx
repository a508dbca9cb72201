import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../themes';
import { PillButton } from '../buttons/PillButton';
import { Columns } from '../containers/Columns';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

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
  const cancelButton = (
    <PillButton
      label={t('common.cancel')}
      tone="secondary"
      onPress={onDismiss}
    />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onDismiss}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        <SheetPanel
          {...panelProps}
          footer={
            action ? (
              <Columns>
                {cancelButton}
                {action}
              </Columns>
            ) : (
              cancelButton
            )
          }
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
});
