import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../themes';
import { layoutStyles } from './layout-styles';

interface ScreenProps {
  /** The tab bar covers the bottom inset of a tab screen. */
  isTab?: boolean;
  backgroundColor?: string;
  isBackgroundDark?: boolean;
  children: ReactNode;
}

/** The background, safe area and status bar style of a screen. */
export function Screen({
  isTab = false,
  backgroundColor,
  isBackgroundDark,
  children,
}: ScreenProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : Math.max(insets.bottom, SPACING.gap),
  };
  // Touches pass through to a camera view behind a transparent screen.
  return (
    <View
      pointerEvents="box-none"
      style={[
        layoutStyles.fill,
        padding,
        { backgroundColor: backgroundColor ?? colors.background },
      ]}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            isBackgroundDark ?? isDark ? 'light-content' : 'dark-content'
          }
        />
      )}
      {children}
    </View>
  );
}
