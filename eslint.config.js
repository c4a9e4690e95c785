import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/test/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const NODE_IMPORTS = {regex: '^node:', message: 'Hermes has no Node built-in modules.'};
const PHONE_LIBRARY_IMPORTS = {
  regex:
    '^(@kingstinct/|@notifee/|@rnmapbox/|@sayem314/|@react-native-(async-storage|community|documents)/|react-native-(config|file-access|fs|geolocation-service|haptic-feedback|health-connect|keychain|localize|permissions|share)$)',
  message: 'Only app/src/device/index.js imports phone-only libraries.',
};
const DATA_LAYER_IMPORTS = {
  regex: '^(axios|socket\\.io-client)$|/data/(storage|api)/|/device/',
  message: 'Screens and components reach storage, the API and devices through hooks in data/.',
};
const OTHER_SCREEN_IMPORTS = {
  caseSensitive: true,
  regex: '/screens/|^(\\.\\./)+[A-Z]\\w*/',
  message: 'Move a part that several screens use to components/.',
};

const HERMES_GAPS = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|fromAsync|withResolvers)$/]',
    message: 'Hermes does not implement this method.',
  },
  {
    selector: 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes does not implement groupBy.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
  },
];
const SYSTEM_CLOCK_READS = [
  {
    selector:
      'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Read the time from the injected clock.',
  },
];
const DISCARDED_ERRORS = [
  {
    selector:
      'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0]',
    message: 'Log the error or throw it again; see logger.createErrorHandler.',
  },
];
const BARE_TEXT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$|Suffix$/] > JSXExpressionContainer > Literal[value=/^ +$/]',
  message: 'React Native allows text only inside a Text element.',
};
const STYLE_LITERALS = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/]',
    message: 'Use a colour token from the theme.',
  },
  {
    selector:
      'Property[key.name=/^(fontSize|fontWeight|fontFamily|border.*Radius)$/] > Literal.value',
    message: 'Use a typography or radius token from the theme.',
  },
];

// Globals that React Native installs on Hermes. Any other global fails no-undef.
const HERMES_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'TextEncoder',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, ...patterns]}]},
  };
}

function restrictSyntax(files, restrictions) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-syntax': ['error', ...restrictions]}};
}

export default [
  {ignores: ['**/dist/', 'app/android/', 'app/ios/', 'test-results/', 'playwright-report/']},
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '**/*.cjs', '{server,dev,bench}/**', 'web/*.js', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {files: ['web/src/**', '{dev,bench,test}/**'], languageOptions: {globals: globals.browser}},
  {files: ['app/**', 'packages/shared/**'], languageOptions: {globals: HERMES_GLOBALS}},
  {files: ['app/**/*.test.{js,jsx}', 'app/test/**'], languageOptions: {globals: globals.jest}},
  {files: ['app/**/*.{js,jsx}', '{dev,web}/**/*.jsx'], ...reactHooks.configs.flat.recommended},
  {
    files: ['{app,web}/src/**/*.jsx'],
    ignores: TEST_FILES,
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'subtitle',
              'label',
              'message',
              'hint',
              'placeholder',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
          callees: {exclude: ['.*']},
        },
      ],
    },
  },

  restrictImports(['web/src/**', 'server/src/**', 'app/index.js', 'app/src/device/index.js'], []),
  {
    ...restrictImports(['app/src/**'], [NODE_IMPORTS, PHONE_LIBRARY_IMPORTS]),
    ignores: [...TEST_FILES, 'app/src/device/index.js'],
  },
  restrictImports(
    ['app/src/{screens,components}/**'],
    [NODE_IMPORTS, PHONE_LIBRARY_IMPORTS, DATA_LAYER_IMPORTS, OTHER_SCREEN_IMPORTS],
  ),
  restrictImports(
    ['app/src/data/**'],
    [
      NODE_IMPORTS,
      PHONE_LIBRARY_IMPORTS,
      {regex: '/screens/', message: 'data/ must not import screens.'},
    ],
  ),
  restrictImports(
    ['app/src/data/live/**/!(use*).js', 'packages/shared/src/**'],
    [
      NODE_IMPORTS,
      PHONE_LIBRARY_IMPORTS,
      {regex: '^(react|axios$)|/screens/', message: 'This layer has no React and no HTTP client.'},
    ],
  ),
  restrictImports(
    ['app/src/lib/**'],
    [
      NODE_IMPORTS,
      PHONE_LIBRARY_IMPORTS,
      {regex: '^\\.\\./', message: 'lib/ imports no other layer of the app.'},
    ],
  ),
  restrictImports(
    ['server/src/{routes,realtime}/**'],
    [{regex: '^pg$|/repositories/', message: 'Routes call services, not repositories.'}],
  ),
  restrictImports(
    ['server/src/services/**'],
    [{regex: '^(pg|express)$|/routes/', message: 'Services contain no SQL and no HTTP routing.'}],
  ),
  restrictImports(
    ['server/src/repositories/**'],
    [{regex: '^express$|/(routes|services)/', message: 'Repositories contain SQL only.'}],
  ),

  restrictSyntax(['packages/shared/src/**'], [...HERMES_GAPS, ...SYSTEM_CLOCK_READS]),
  restrictSyntax(
    ['app/src/**'],
    [...HERMES_GAPS, ...SYSTEM_CLOCK_READS, ...DISCARDED_ERRORS, ...STYLE_LITERALS, BARE_TEXT],
  ),
  restrictSyntax(['app/src/theme/**', 'app/src/device/createClock.js'], HERMES_GAPS),
  restrictSyntax(['server/src/**'], DISCARDED_ERRORS),
  restrictSyntax(
    ['server/src/{routes,realtime,services}/**'],
    [
      ...DISCARDED_ERRORS,
      ...SYSTEM_CLOCK_READS,
      {
        selector: 'CallExpression[callee.property.name="query"]',
        message: 'SQL belongs in a repository.',
      },
    ],
  ),
];
