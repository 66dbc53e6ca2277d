import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { BACKEND_PORT, PREVIEW_PORT } from '../ports.ts';

// Only the UI libraries have `.web` files. Ours has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isOurs = /\.tsx?$/.test(filename) && !filename.includes('node_modules');
    if (!isOurs || !/'worklet'|react-native-reanimated/.test(code)) return;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      presets: ['@babel/preset-typescript'],
      parserOpts: { plugins: filename.endsWith('x') ? ['jsx'] : [] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [worklets],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page => `${import.meta.dirname}/${page}`),
    },
  },
  // Reads a CommonJS package's default export as Metro does. The slider needs it.
  legacy: { inconsistentCjsInterop: true },
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    proxy: {
      '/backend/': {
        target: `http://127.0.0.1:${process.env.PORT ?? BACKEND_PORT}`,
        rewrite: path => path.replace('/backend', ''),
      },
    },
  },
}));
