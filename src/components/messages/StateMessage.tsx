import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact, useIsTextLarge } from '../../hooks';
import { SPACING, useTheme } from '../../themes';
import { IconBadge } from '../images/IconBadge';
import { Typography } from '../texts/Typography';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** An empty or error state, centered in the space that it is given. */
export function StateMessage({
  icon,
  title,
  text,
}: StateMessageProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.message}>
      {!isTextLarge && (
        <IconBadge icon={icon} size={isCompact ? 56 : 96} color={colors.text} />
      )}
      <Typography
        role="heading"
        variant="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </Typography>
      <Typography isSecondary isCentered style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.gap,
  },
  title: { marginTop: SPACING.tiny },
  text: { maxWidth: 320 },
});
