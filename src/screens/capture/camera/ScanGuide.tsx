import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '../../../hooks';
import { DARK_COLORS, RADIUS } from '../../../themes';

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface ScanGuideProps {
  aspectRatio: number;
}

/** Four corner marks. The box loses height before a hint is cut off. */
export function ScanGuide({ aspectRatio }: ScanGuideProps): ReactElement {
  const width = useContentWidth();
  return (
    <View style={[styles.guide, { width, height: width / aspectRatio }]}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexShrink: 1, minHeight: 76 },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.card,
    borderColor: DARK_COLORS.text,
  },
});
