const PLAIN_NODE = [
  '<rootDir>/packages/*/src/**/__tests__/*.test.ts',
  '<rootDir>/apps/server/src/**/__tests__/*.test.ts',
  '<rootDir>/apps/mobile/src/{application,db,sync}/**/__tests__/*.test.ts',
  '<rootDir>/apps/mobile/src/device/__tests__/twins.test.ts',
];

/** Published as ES modules only, which Jest has to transform. */
const ESM_ONLY =
  'fast-check|pure-rand|@noble/hashes|@scure/base|kysely|typebox|cookie|content-disposition';

const REACT_NATIVE_SOURCE =
  '@?(jest-)?(react-native|expo|react-navigation)[^/]*|@shopify|standard-navigation';

const EXPO_BABEL = [
  'babel-jest',
  {
    babelrc: false,
    configFile: false,
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
  },
];

/** Percent of lines and of branches. They hold without the published samples too. */
const COVERAGE_FLOORS = {
  packages: [95, 88],
  'apps/mobile/src/sync': [95, 88],
  'apps/mobile/src/db': [95, 88],
  'apps/mobile/src/application': [93, 80],
  'apps/mobile/src/screens': [90, 85],
  'apps/mobile/src/components': [85, 80],
  'apps/mobile/src/device': [90, 80],
  'apps/server/src/application': [93, 83],
  'apps/server/src/http': [95, 88],
  'apps/server/src/db': [85, 78],
  'apps/server/src/importers': [90, 78],
  'apps/server/src/cli': [90, 75],
};

export default {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: PLAIN_NODE,
      transform: {
        '\\.(ts|m?js)$': [
          'babel-jest',
          {
            babelrc: false,
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY})/)`],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/apps/mobile/src/**/__tests__/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/src/(application|db|sync)/', '/twins.test.ts$'],
      roots: ['<rootDir>/apps', '<rootDir>/packages'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/apps/mobile/src/test-utils/nativeViews.tsx'],
      transform: { '\\.[jt]sx?$': EXPO_BABEL, '\\.mjs$': EXPO_BABEL },
      transformIgnorePatterns: [
        `/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY}|${REACT_NATIVE_SOURCE})/)`,
      ],
    },
  ],
  // With a cold cache, a file's first test also waits for React Native to be transformed.
  testTimeout: 300_000,
  collectCoverageFrom: [
    '{apps,packages}/*/src/**/*.{ts,tsx}',
    '!**/{__tests__,test-utils}/**',
    '!**/*.web.tsx',
  ],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: Object.fromEntries(
    Object.entries(COVERAGE_FLOORS).map(([folder, [lines, branches]]) => [
      `./${folder}/`,
      { lines, branches },
    ]),
  ),
};
