const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', 'react-dom', 'react-native-web'],
  message: 'The phone app must not import from dev/, test/ or the browser.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-sound',
    'react-native-vision-camera*',
    '**/native/**',
    '**/services/native',
    '../native',
    '!@react-navigation/native',
  ],
  message:
    'Only src/services/native imports device libraries. Use PlatformServices.',
};

const USER_INTERFACE = {
  group: [
    '**/components',
    '**/hooks',
    '**/navigation',
    '**/redux',
    '**/screens',
  ],
  message: 'Services must not import screens, components, hooks or Redux.',
};

const ICON_PACKAGE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root adds 2 MB.',
};

const NETWORK_AND_BROWSER_GLOBALS = [
  'EventSource',
  'WebSocket',
  'XMLHttpRequest',
  'console',
  'document',
  'fetch',
  'global',
  'globalThis',
  'localStorage',
  'navigator',
  'window',
];

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ICON_PACKAGE_ROOT], patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/android', '/coverage', '/ios', '/output', '!.*.js'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        ...restrictImports(DEVELOPMENT_CODE, DEVICE_LIBRARIES),
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        'no-restricted-globals': ['error', ...NETWORK_AND_BROWSER_GLOBALS],
      },
    },
    {
      files: ['src/services/**'],
      rules: restrictImports(
        DEVELOPMENT_CODE,
        DEVICE_LIBRARIES,
        USER_INTERFACE,
      ),
    },
    {
      files: ['index.js', 'src/services/native/**'],
      rules: restrictImports(DEVELOPMENT_CODE, USER_INTERFACE),
    },
    {
      files: ['dev/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
    },
  ],
};
