import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Each directory of src/, and the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['companion'],
  companion: ['keyboard', 'contract', 'romanian'],
  keyboard: ['contract', 'romanian'],
  engine: ['contract', 'romanian'],
  embedded: ['keyboard', 'engine', 'contract'],
  contract: [],
  romanian: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}/**/!(*.test).{ts,tsx}`,
    from: Object.keys(ALLOWED_IMPORTS)
      .filter((other) => other !== directory && !allowed.includes(other))
      .map((other) => `./src/${other}`),
    message: `src/${directory} may import only: ${allowed.join(', ') || 'itself'}.`,
  })),
  {
    target: ['./index.tsx', './{src,modules}/**/!(*.test).{ts,tsx}'],
    from: ['./dev', './tools', './test'],
    message: 'Shipped code must not import dev/, tools/ or test/.',
  },
];

export default defineConfig(
  globalIgnores(['build', 'dist', 'ios', '**/.expo', '**/.build', '**/generated']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.tsx', 'src/companion/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
