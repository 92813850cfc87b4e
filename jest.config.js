// Packages that ship untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native(?!-(paper|svg|screens)/)',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  '@shopify/flash-list',

  '@exodus/bytes',
];
const transformIgnorePatterns = [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

// These need only their imports and JSX converted, which Sucrase does many times faster than Babel.
const SUCRASE_PACKAGES = [
  'react-native-reanimated',
  'react-native-worklets',
  'react-native-gesture-handler/lib',
  'react-native-gifted-charts',
  'gifted-charts-core',
  'react-native-zoom-toolkit',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  // Metro bundles this package's source. Its prebuilt files hold worklets for an older Reanimated.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  transform: {
    [`node_modules/(${SUCRASE_PACKAGES.join('|')})/.+\\.js$`]: [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic', production: true },
    ],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/support/nativeMocks.js'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/node/**/*.test.js'],
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
