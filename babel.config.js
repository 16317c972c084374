const { relative } = require('node:path');

const NOT_THE_APP = /node_modules|^tests\b|\.test\./;

module.exports = api => {
  const web = api.caller(caller => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // A browser runs a worklet as it stands, and needs no copy of it as text.
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: web, substituteWebPlatformChecks: web },
      ],
    ],
    overrides: [
      {
        // What our code imports is evaluated when it is first used. A bare `import 'x'` runs at once.
        // Metro's inlineRequires would not do: it passes over default imports.
        test: file => !NOT_THE_APP.test(relative(__dirname, file ?? '')),
        plugins: [
          ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }],
        ],
      },
    ],
  };
};
