import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CheckScreen, ReportsScreen, SettingsScreen } from '../screens';
import type { RootNavigation, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const rootNavigation = useNavigation<RootNavigation>();
  return (
    <Tabs.Navigator
      initialRouteName="Check"
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen
        name="Check"
        component={CheckScreen}
        listeners={({ navigation }) => ({
          tabPress: event => {
            if (navigation.isFocused()) {
              event.preventDefault();
              rootNavigation.navigate('BarcodeScan');
            }
          },
        })}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
