const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = '@rnmapbox|memoize-one|supercluster|kdbush|d3-|internmap';
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(local|.cache)/'],
};
const underNode = {
  ...shared,
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
};

/** `.test.ts` beside the source runs under Node, `.test.tsx` under React Native, and `tests/` on the emulators. */
module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    { ...underNode, displayName: 'unit', testMatch: ['<rootDir>/{src,functions,scripts,dev}/**/*.test.ts'] },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
      ),
    },
    {
      ...underNode,
      displayName: 'server',
      testMatch: ['<rootDir>/tests/{functions,rules}/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/serverSetup.ts'],
    },
    { ...underNode, displayName: 'release', testMatch: ['<rootDir>/tests/release/*.test.ts'] },
  ],
};
