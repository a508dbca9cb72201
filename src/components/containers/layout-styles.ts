import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../themes';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  /** Two items at opposite ends; the second wraps when both do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  /** Scrolling content of a tab, which ends clear of the tab bar. */
  tabContent: {
    paddingTop: SPACING.gap,
    paddingBottom: SIZES.tabBarOverlap + SPACING.gap,
  },
  /** Buttons pinned below scrolling content. */
  footer: { gap: SPACING.gap, paddingTop: SPACING.small },
  /** The screen's edge padding, in a centered column on a tablet. */
  content: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.edge,
  },
});
