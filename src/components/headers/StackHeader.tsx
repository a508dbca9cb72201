import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks';
import { SIZES, SPACING } from '../../themes';
import { RoundButton } from '../buttons/RoundButton';
import { layoutStyles } from '../containers/layout-styles';
import { Typography } from '../texts/Typography';

interface StackHeaderProps {
  title: string;
  exit: 'back' | 'close';
}

export function StackHeader({ title, exit }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[layoutStyles.content, styles.header]}>
      <RoundButton
        label={t(`common.${exit}`)}
        icon={exit === 'back' ? ArrowLeft : X}
        onPress={() => navigation.goBack()}
      />
      <Typography
        role="heading"
        variant="button"
        isCentered
        style={styles.title}
      >
        {title}
      </Typography>
      {!isTextLarge && <View style={styles.spacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.small,
  },
  title: { flexGrow: 1, paddingHorizontal: SPACING.tiny },
  // Balances the button, so that the title is centered.
  spacer: { width: SIZES.touchTarget },
});
