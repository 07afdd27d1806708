import { defineConfig } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
