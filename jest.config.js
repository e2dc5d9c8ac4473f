const esModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  'd3-',
  'internmap',
  'marked',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const compiledFor = (platform) => ({
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${esModules.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?(dist|build)/', '<rootDir>/functions/lib/'],
});

const node = { ...compiledFor('ios'), testEnvironment: 'node' };
const needsEmulators = '<rootDir>/test/(sync|rules|server)/';

const phone = (platform) => ({
  ...compiledFor(platform),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  testMatch: ['<rootDir>/**/*.test.tsx'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...node,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', needsEmulators],
    },
    { ...node, displayName: 'cloud', testMatch: [`${needsEmulators}**/*.test.ts`] },
    phone('ios'),
    phone('android'),
  ],
};
