import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../themes';
import type { TabRoutes } from './routes';
import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      pointerEvents="box-none"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.small) },
      ]}
    >
      <TabBarBackground />
      <View role="tablist" pointerEvents="box-none" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -SIZES.tabBarOverlap },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
  },
});
