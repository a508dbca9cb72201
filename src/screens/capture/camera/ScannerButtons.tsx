import { useNavigation } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { layoutStyles, PillButton, RoundButton } from '../../../components';
import type { RootNavigation } from '../../../navigation';
import { selectIsTorchOn, toggleTorch } from '../../../redux';
import { SIZES } from '../../../themes';

interface ScannerButtonsProps {
  hasTorch: boolean;
  isManualEntryOffered: boolean;
}

export function ScannerButtons({
  hasTorch,
  isManualEntryOffered,
}: ScannerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useDispatch();
  const isTorchOn = useSelector(selectIsTorchOn);
  const openManualEntry = (): void => navigation.navigate('ManualEntry');
  return (
    <View style={[layoutStyles.row, styles.buttons]}>
      {isManualEntryOffered ? (
        <PillButton
          label={t('camera.cannotScan')}
          tone="secondary"
          isSmall
          onPress={openManualEntry}
          style={styles.offer}
        />
      ) : (
        <RoundButton
          label={t('check.enterManually')}
          icon={Keyboard}
          size={SIZES.button}
          onPress={openManualEntry}
        />
      )}
      {hasTorch && (
        <RoundButton
          label={t('camera.torch')}
          icon={Flashlight}
          size={SIZES.button}
          isOn={isTorchOn}
          onPress={() => dispatch(toggleTorch())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-between' },
  offer: { flex: 1, minHeight: SIZES.button },
});
