import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// No route has params: navigation state must never hold document dates.
export type RootRoutes = {
  Disclaimer: undefined;
  Tabs: undefined;
  BarcodeScan: undefined;
  TextScan: undefined;
  ManualEntry: undefined;
  Result: undefined;
  Limits: undefined;
};

export type TabRoutes = {
  Reports: undefined;
  Check: undefined;
  Settings: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
