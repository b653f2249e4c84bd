import babel from '@babel/core';
import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import {defineConfig} from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship their browser builds under the `.web` extensions.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Several React Native libraries ship JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'};

/** Compiles the worklets of the app and the swipeable row, as Babel does for the phone. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [/\.tsx?$/, /ReanimatedSwipeable\.js$/],
      code: /react-native-(reanimated|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const {code, map} = await babel.transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.tsx')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code, map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: resolvePath('dev/web'),
  cacheDir: resolvePath('out/node_modules/.vite'),
  plugins: [workletsPlugin],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwind()]}},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime', 'nativewind/jsx-runtime'],
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: resolvePath('out/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 6000,
    rolldownOptions: {
      input: [
        resolvePath('dev/web/index.html'),
        resolvePath('dev/web/phone.html'),
      ],
      moduleTypes,
      onLog(level, log, printLog) {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          printLog(level, log);
        }
      },
    },
  },
}));
