const PLAIN_NODE = [
  '<rootDir>/packages/*/src/**/__tests__/*.test.ts',
  '<rootDir>/apps/server/src/**/__tests__/*.test.ts',
  '<rootDir>/apps/mobile/src/{application,db,sync}/**/__tests__/*.test.ts',
];

/** Published as ES modules only, which Jest has to transform. */
const ESM_ONLY = 'fast-check|pure-rand|@noble/hashes|@scure/base|kysely|typebox|cookie';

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
  ],
  testTimeout: 60_000,
};
