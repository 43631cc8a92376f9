import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/{testing,__mocks__}/**', 'e2e/**'];
const SHARED_DIRECTORIES = 'api,components,domain,i18n,navigation,services,storage,theme';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/testing', '**/testing/**', '**/bench'],
  message: 'Production code imports no development or test code.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|es-toolkit(/[a-z]+)?)$',
  allowTypeImports: true,
  message: 'Import by subpath, which keeps the bundle small.',
};

const MISSING_FROM_HERMES = ['toSorted', 'groupBy'].map((property) => ({
  property,
  message: 'Hermes does not implement it.',
}));
const CLOCK_READS = [
  {
    selector: "MemberExpression[object.name='Date'][property.name='now']",
    message: 'Take `now` as a parameter, or read the Clock service.',
  },
  {
    selector: "NewExpression[callee.name='Date'][arguments.length=0]",
    message: 'Take `now` as a parameter, or read the Clock service.',
  },
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/{generated,dist,.expo,test-results,playwright-report}/', 'apps/server/']),

  eslint.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  // The architecture: which directory may import which, and who may read the clock.
  restrictImports(['apps/mobile/index.ts', 'apps/mobile/src/**']),
  restrictImports([`apps/mobile/src/{${SHARED_DIRECTORIES}}/**`], {
    group: ['**/features/**', '**/app/**'],
    message: 'Shared directories import no feature.',
  }),
  restrictImports(['packages/planner/src/**'], {
    group: ['react', 'react-native*', 'expo*', 'node:*'],
    message: 'The planner has no UI and no I/O.',
  }),
  {
    files: ['apps/mobile/src/**', 'packages/planner/src/**'],
    ignores: [...TEST_FILES, '**/deviceClock.ts'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-syntax': [
        'error',
        ...CLOCK_READS,
        { selector: "Literal[value='web']", message: 'Browser stand-ins belong in dev/.' },
      ],
    },
  },
);
