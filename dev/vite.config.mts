import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

// The libraries' own web implementations come first.
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the Babel plugin that Reanimated's hooks need, as Metro does. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, filename) {
      const isAppSource = filename.startsWith(path.join(PROJECT_ROOT, 'src'));
      if (!isAppSource || !source.includes('react-native-reanimated')) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes } },
}));
