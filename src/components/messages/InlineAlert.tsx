import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks';
import { useTheme } from '../../themes';
import { layoutStyles } from '../containers/layout-styles';
import { Typography } from '../texts/Typography';

interface InlineAlertProps {
  message: string;
}

export function InlineAlert({ message }: InlineAlertProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={layoutStyles.row}>
      <CircleAlert size={22} color={colors.red} />
      <Typography weight="medium" color={colors.red}>
        {message}
      </Typography>
    </View>
  );
}
