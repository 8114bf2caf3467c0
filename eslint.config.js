import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readFileSync } from 'node:fs';

const bench = JSON.parse(readFileSync(`${import.meta.dirname}/bench/package.json`, 'utf8'));

const MOBILE = 'apps/mobile/src';
const SERVER = 'apps/server/src';
const TESTS = ['**/__tests__/**', '**/__mocks__/**', '**/test-utils/**', 'e2e/**'];

/** Each folder, and the sibling folders that it may import. */
const LAYERS = {
  [MOBILE]: {
    navigation: ['screens', 'components', 'hooks', 'application', 'theme'],
    screens: ['components', 'hooks', 'application', 'theme'],
    components: ['theme'],
    hooks: ['application'],
    theme: [],
    application: ['db', 'sync'],
    sync: ['db'],
    db: [],
    device: ['application'],
  },
  [SERVER]: {
    cli: ['http', 'application', 'importers', 'demo'],
    http: ['application'],
    demo: ['application', 'importers'],
    application: ['db'],
    importers: [],
    db: [],
  },
};

const zones = Object.entries(LAYERS).flatMap(([root, layers]) =>
  Object.entries(layers).map(([layer, allowed]) => ({
    target: `${root}/${layer}`,
    from: root,
    except: [layer, ...allowed].map((name) => `./${name}`),
    message: `${layer} may import only: ${allowed.join(', ') || 'the two packages'}.`,
  })),
);

const TYPEBOX_BUILDERS =
  'Array Boolean Enum Integer Literal Null Object Optional Record String Union Unknown'.split(' ');

const REACT = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*'];

function forbid(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'coverage', 'apps/mobile/{android,ios}']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A schema and its type share one name, which tsc checks and this rule cannot tell apart.
    files: ['packages/contracts/**'],
    rules: {
      '@typescript-eslint/no-redeclare': 'off',
      'no-restricted-properties': [
        'error',
        {
          object: 'Type',
          allowProperties: TYPEBOX_BUILDERS,
          message: "TypeBox's derived schemas, such as Partial, break under Expo's Babel preset.",
        },
      ],
    },
  },
  {
    // Only `./dev bench` installs the peers.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: Object.keys(bench.dependencies) }] },
  },
  forbid(
    ['packages/**'],
    [...REACT, 'node:*', 'kysely', 'better-sqlite3'],
    'The packages run on the phone and on the server: no React, SQL or Node.',
  ),
  forbid(
    [`${MOBILE}/{application,sync,db}/**`],
    [...REACT, 'node:*'],
    'This layer is handed what it needs from the device, so that it also runs in plain Node.',
  ),
]);
