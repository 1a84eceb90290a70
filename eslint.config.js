const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory imports only those after it.
const LAYERS = ['router', 'app', 'components', 'hooks', 'store', 'services', 'domain', 'types'];

const BARREL_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/lexend'].map(
  (name) => ({
    name,
    message: 'Import a subpath, because Metro bundles every export of the package root.',
  }),
);

function createLayerConfig(layer, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(0, layerIndex), 'dev', 'test'];
  const patterns = forbiddenDirectories.map((directory) => `@/${directory}/*`);
  return {
    files: [`${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'types/api.d.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
