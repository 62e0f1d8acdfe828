import { join } from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';
import standIns from './standIns.js';

const reactNative = join(import.meta.dirname, 'reactNative.jsx');
// Some libraries ship TypeScript, and two ship JSX in .js files.
const extensions = [
  '.web.js',
  '.web.jsx',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const jsxInLibraries = {
  name: 'jsx-in-libraries',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-(markdown-display|toast-message)\/.*\.js$/ },
    handler: (code, id) =>
      transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'error',
  plugins: [jsxInLibraries],
  define: { global: 'globalThis', __DEV__: false },
  resolve: {
    extensions,
    alias: [['react-native', reactNative], ...standIns].map(([name, replacement]) => ({
      find: new RegExp(`^${name}$`),
      replacement,
    })),
  },
  build: {
    reportCompressedSize: false,
    // One file, as on a phone: a screen that was never opened must still open offline.
    rolldownOptions: { output: { codeSplitting: false, keepNames: true } },
  },
});
