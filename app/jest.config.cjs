const ES_MODULE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  '@exodus',
  'encoding-sniffer',
  'lucide-react-native',
  'saxen',
  'suncalc',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': ['babel-jest', {configFile: require.resolve('./babel.config.cjs')}],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  testTimeout: 120_000,
};
