import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

// In each list a folder may import only from those after it, so folders cannot form a cycle.
const APP = ['src', 'navigation', 'components', 'hooks', 'services', 'constants', 'i18n'];
const SUBFOLDERS = {
  src: [
    'shell',
    'setup',
    'home',
    'settings',
    'drawing',
    'trace',
    'review',
    'museum',
    'artwork',
    'photo',
    'inspiration',
    'guide',
    'session',
    'coach',
    'minutes',
    'grownUp',
    'crayons',
  ],
  'server/src': [
    'routes',
    'models',
    'llm',
    'speech',
    'imaging',
    'workers',
    'language',
    'sketchbook',
  ],
  'server/src/imaging': ['photo', 'review', 'raster'],
  'server/src/language': ['safety', 'coach', 'classifier', 'teaching', 'idea', 'words', 'text'],
  'server/src/sketchbook': ['scene', 'library', 'steps', 'strokes', 'format'],
  'server/src/sketchbook/scene': ['relations', 'page', 'figure', 'geometry'],
  'server/src/sketchbook/scene/figure': ['action', 'item', 'outfit', 'face'],
};

const forbid = (target, from) => ({ target, from, message: 'See docs/architecture.md.' });

const forbidUpwardImports = folders =>
  folders.slice(1).map((folder, index) => forbid(folder, folders.slice(0, index + 1)));

function listInOrder([parent, names]) {
  const unlisted = readdirSync(`${import.meta.dirname}/${parent}`, { withFileTypes: true }).find(
    entry => entry.isDirectory() && !names.includes(entry.name),
  );
  if (unlisted) throw new Error(`Give ${parent}/${unlisted.name} its place in eslint.config.js`);
  return names.map(name => `${parent}/${name}`);
}

const zones = [
  forbid(['index.js', 'App.tsx', ...APP, 'common'], ['dev', 'server']),
  forbid(['server', 'common'], ['dev', ...APP]),
  ...[APP, ...Object.entries(SUBFOLDERS).map(listInOrder)].flatMap(forbidUpwardImports),
];

export default defineConfig(
  { ignores: ['android', 'ios', '.cache', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: 'error' } },
  { ...reactHooks.configs.flat.recommended, ignores: ['server/**', 'common/**'] },
  {
    files: ['**/*.cjs'],
    languageOptions: {
      globals: { __dirname: 'readonly', module: 'writable', require: 'readonly' },
    },
  },
  {
    // `require` is how Metro leaves a bundled file unread until it is needed.
    files: ['**/*.cjs', 'services/device/bundled.ts', 'assets/lessons/*.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Tests may import from anywhere.
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import icons one by one.',
        },
      ],
    },
  },
);
