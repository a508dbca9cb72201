import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { layoutStyles, Screen, StackHeader } from '../../../components';
import { SPACING } from '../../../themes';

interface ScannerOverlayProps {
  title: string;
  footer: ReactNode;
  /** The guide and its hints. */
  children: ReactNode;
}

/** The controls over the picture. The area around the guide takes focus taps. */
export function ScannerOverlay({
  title,
  footer,
  children,
}: ScannerOverlayProps): ReactElement {
  return (
    <>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" aria-hidden>
          <Defs>
            <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.12" stopColor="black" stopOpacity="0.7" />
              <Stop offset="0.26" stopColor="black" stopOpacity="0" />
              <Stop offset="0.65" stopColor="black" stopOpacity="0" />
              <Stop offset="1" stopColor="black" stopOpacity="0.7" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#scrim)" />
        </Svg>
      </View>
      <Screen backgroundColor="transparent">
        <StackHeader title={title} exit="close" />
        <View
          pointerEvents="none"
          style={[layoutStyles.content, styles.guideArea]}
        >
          {children}
        </View>
        <View style={[layoutStyles.content, layoutStyles.footer]}>
          {footer}
        </View>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  guideArea: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.gap,
    overflow: 'hidden',
  },
});
