const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship only as ES modules or as source, which Jest must transform. */
const throughBabel = names => [`/node_modules/(?!(${names.join('|')}))`];

/** Jest runs CommonJS, where `import()` has to become `require`. */
const DYNAMIC_IMPORT = '@babel/plugin-transform-dynamic-import';

const plainNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs', DYNAMIC_IMPORT],
      },
    ],
  },
  transformIgnorePatterns: throughBabel(['cookie', 'env-paths', 'saxen']),
};

module.exports = {
  // This only ends a test that hangs. The longest play days of a device's life.
  testTimeout: 120_000,
  projects: [
    {
      ...plainNode,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/{core,storage,store,clients,locales,styles,utils,scripts,bench}/**/*.test.ts',
        '<rootDir>/tests/{sync,formats}/**/*.test.ts',
      ],
    },
    {
      ...plainNode,
      displayName: 'server',
      setupFiles: ['zod/compile'],
      testMatch: [
        '<rootDir>/server/**/*.test.ts',
        '<rootDir>/tests/{contract,server}/**/*.test.ts',
      ],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            ...expoPreset.transform['\\.[jt]sx?$'][1],
            plugins: [DYNAMIC_IMPORT],
          },
        ],
      },
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      // Animations and navigators set timers. On real time they would fire between a test's steps.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: [
          'nextTick',
          'queueMicrotask',
          'setImmediate',
          'clearImmediate',
        ],
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      // Metro takes this source too. In the compiled copy the gesture's callbacks are not worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/tests/support/appSetup.ts',
      ],
      transformIgnorePatterns: throughBabel([
        'react-native',
        '@react-native',
        'expo',
        '@expo',
        '@react-navigation',
        'standard-navigation',
        '@shopify',
        'react-redux',
        '@reduxjs',
        'immer',
        'saxen',
      ]),
    },
  ],
};
