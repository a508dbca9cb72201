import { runReactNativeScript } from '../run-command';

interface Dependency {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

interface ReactNativeConfig {
  dependencies: Record<string, Dependency>;
  project: { android: { applicationId: string } };
}

let cachedConfig: ReactNativeConfig | undefined;

function loadConfig(): ReactNativeConfig {
  return JSON.parse(runReactNativeScript('cli.js', ['config']));
}

/** Returns the output of `react-native config`, which drives autolinking. */
export function getReactNativeConfig(): ReactNativeConfig {
  cachedConfig ??= loadConfig();
  return cachedConfig;
}

export function getDependencies(): Dependency[] {
  return Object.values(getReactNativeConfig().dependencies);
}
