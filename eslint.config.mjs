import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'bench/app/**'];

/** The folders that each folder may import from, beside itself. */
const MAY_IMPORT = {
  core: [],
  locales: ['core'],
  server: ['core', 'locales'],
  styles: ['core'],
  clients: ['core'],
  storage: ['core'],
  utils: ['core', 'locales'],
  store: ['core', 'locales', 'clients', 'storage', 'utils'],
  boot: ['core', 'locales', 'clients', 'storage', 'store'],
  components: ['core', 'styles', 'utils'],
  context: ['core', 'styles', 'utils', 'components', 'store'],
  screens: ['core', 'styles', 'utils', 'components', 'store', 'context'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: [...Object.keys(MAY_IMPORT), 'tests', 'bench', 'scripts']
    .filter(other => other !== folder && !allowed.includes(other))
    .map(other => `./${other}`),
}));

const BANNED_SYNTAX = ['ForInStatement', 'LabeledStatement', 'WithStatement'];

/** Node and browsers have these, so no test would find them. `Intl.Locale` is used behind a check. */
const NOT_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales|Locale)$/]',
].map(selector => ({
  selector,
  message: 'Hermes, the engine on phones, lacks this.',
}));

/** Where a string is a name in the code, however it reads. */
const CODE = [
  'TSLiteralType > *',
  'BinaryExpression[operator=/=/] > *',
  'SwitchCase > *',
  'Property > .key',
  'Property[key.name=/^(screen|initialRouteName|font|fontFamily|border|overflow)$/] *',
  'JSXAttribute[name.name="initialRouteName"] *',
  'JSXOpeningElement[name.property.name="Screen"] > JSXAttribute > *',
  'CallExpression[callee.property.name=/^(navigate|popTo|replace|matches|closest)$/] > *',
].join(', ');
const PROSE = String.raw`/^\s*[A-Z][a-z]+([ .,:?!-]|$)|[a-zA-Z][.,:]? [a-zA-Z]|(^|\s)[a-z]{2,}[,.]? $|^[,.]? [a-z]{2}/`;
const SHOWN =
  '/^(aria-label|aria-valuetext|accessibilityHint|detail|hint|label|line|message|no|placeholder|title|yes)$/';
const WORD = 'Literal[value=/^[a-z]+$/]';

/** The plugin reads JSX text. It passes over constants and defaults, and takes any prop for words. */
const WORDING = [
  `Literal[value=${PROSE}]:not(${CODE})`,
  `TemplateLiteral:not(${CODE}) > TemplateElement[value.raw=${PROSE}]`,
  ...[`JSXAttribute[name.name=${SHOWN}]`, `Property[key.name=${SHOWN}]`].map(
    holder =>
      `:matches(${holder}, ${holder} > ConditionalExpression, ${holder} > JSXExpressionContainer > ConditionalExpression) > ${WORD}`,
  ),
  `JSXElement > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${WORD}`,
].map(selector => ({ selector, message: 'Wording belongs in locales/.' }));

const FIXED_COLOR = {
  selector: String.raw`Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\()/i]`,
  message: 'Colours belong in styles/colors.ts.',
};

/** Prettier keeps a stray space as `{' '}`, which a browser and the tests pass over. */
const LOOSE_SPACE = {
  selector: [
    'JSXText[value=/^ +$/]',
    'JSXExpressionContainer > Literal[value=/^ +$/]',
  ]
    .map(
      space =>
        `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > ${space}`,
    )
    .join(', '),
  message: 'A phone takes no text outside a Text, not even a space.',
};

const banned = group => ({
  'no-restricted-imports': ['error', { patterns: [{ regex: group }] }],
});

export default [
  {
    ignores: [
      'dist',
      '.expo',
      'android',
      'ios',
      'coverage',
      'test-results',
      '**/node_modules',
    ],
  },
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  plugins.typescriptEslint,
  ...configs.base.recommended,
  ...configs.react.recommended,
  ...configs.base.typescript,
  ...configs.react.typescript,
  prettier,
  {
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      // Everything but the server's native modules is bundled, so it is a development dependency.
      'import-x/no-extraneous-dependencies': [
        'error',
        { devDependencies: true },
      ],
      'import-x/prefer-default-export': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
      'react/jsx-props-no-spreading': 'off',
      // Storage writes and network pages are ordered on purpose.
      'no-await-in-loop': 'off',
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX],
      // Reducers edit an Immer draft.
      'no-param-reassign': [
        'error',
        { props: true, ignorePropertyModificationsFor: ['state'] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Reading types triples the time for one file, so those rules are in eslint.typed.mjs.
    languageOptions: { parserOptions: { projectService: false } },
    rules: {
      ...plugins.typescriptEslint.plugins['@typescript-eslint'].configs[
        'disable-type-checked'
      ].rules,
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  // Node runs these as they are, and needs the extension.
  {
    files: ['**/*.mjs'],
    rules: { 'import-x/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: [
      'App.tsx',
      'index.ts',
      ...Object.keys(MAY_IMPORT).map(folder => `${folder}/**`),
    ],
    ignores: ['server/**', ...TESTS],
    rules: {
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX, ...NOT_IN_HERMES],
    },
  },
  { files: ['core/**'], rules: banned('^(react|expo|@expo|@react|node:)') },
  {
    files: ['store/**'],
    rules: banned(
      '^(react-native|expo|@expo|@react)|/(clients|storage)/.*[dD]evice',
    ),
  },
  {
    files: ['{components,context,screens}/**'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          'should-validate-template': true,
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...BANNED_SYNTAX,
        ...NOT_IN_HERMES,
        ...WORDING,
        FIXED_COLOR,
        LOOSE_SPACE,
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Text'],
              message: 'Use ThemedText.',
            },
          ],
          patterns: [
            {
              regex: 'styles/(colors|theme)$',
              importNames: ['COLORS', 'THEMES'],
              message: 'Use useTheme.',
            },
            { regex: '^react-redux', allowImportNames: ['shallowEqual'] },
          ],
        },
      ],
    },
  },
  // A drink's circle is the same in both themes.
  {
    files: ['components/water/drinks.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...BANNED_SYNTAX,
        ...NOT_IN_HERMES,
        ...WORDING,
      ],
    },
  },
  {
    files: [
      'scripts/**',
      'bench/**',
      'server/cli/**',
      'tests/server/runDrill.ts',
      'tests/package/**',
    ],
    rules: { 'no-console': 'off' },
  },
  {
    files: TESTS,
    rules: {
      'import-x/no-restricted-paths': 'off',
      'no-restricted-imports': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
    },
  },
];
