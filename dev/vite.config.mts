import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// Libraries publish their browser builds as `.web.js`. No `.web.ts` is listed, so no app file is swapped.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** Skia requires this module only to load a Metro image asset, and the app has none. */
const EXTERNAL_MODULES = ['react-native/Libraries/Image/AssetRegistry'];
const WORKLET_LIBRARY = /react-native-(reanimated|gesture-handler|worklets)/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: /\.tsx?$/, code: WORKLET_LIBRARY},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  plugins: [workletsPlugin],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
    mainFields: ['browser', 'module', 'main'],
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      external: EXTERNAL_MODULES,
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {external: EXTERNAL_MODULES},
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api/': {
        target: `http://${process.env.BIND_ADDRESS ?? '127.0.0.1:8080'}`,
        rewrite: path => path.slice('/api'.length),
      },
    },
  },
}));
