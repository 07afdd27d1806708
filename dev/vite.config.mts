import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [
    babel({
      include: /\.tsx?$/,
      exclude: /node_modules/,
      babelConfig: {
        plugins: ['babel-plugin-react-compiler'],
        parserOpts: { plugins: ['typescript', 'jsx'] },
        sourceMaps: true,
      },
    }),
  ],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
