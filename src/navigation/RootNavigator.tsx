import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettings } from '../hooks';
import {
  BarcodeScanScreen,
  DisclaimerScreen,
  LimitsScreen,
  ManualEntryScreen,
  ResultScreen,
  TextScanScreen,
} from '../screens';
import { useTheme } from '../themes';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const { disclaimerAccepted } = useSettings();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {disclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BarcodeScan" component={BarcodeScanScreen} />
            <Stack.Screen name="TextScan" component={TextScanScreen} />
            <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
            <Stack.Screen
              name="Result"
              component={ResultScreen}
              options={{ animation: 'none', gestureEnabled: false }}
            />
            <Stack.Screen name="Limits" component={LimitsScreen} />
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
