import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** `.web.*` selects the browser builds inside rendering libraries. Daycoat has no such files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const define = { __DEV__: 'true', global: 'globalThis' };

const WORKLET_SOURCE_PATTERN =
  /(react-native-(reanimated|worklets|gesture-handler)\/.*\.js|\/src\/(components|screens)\/.*\.tsx)$/;

/** Compiles Reanimated's worklets, as babel.config.js does for Metro. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE_PATTERN },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  server: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, rolldownOptions: { moduleTypes } },
  define,
  plugins: [workletsPlugin],
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      transform: { define },
      plugins: [workletsPlugin],
    },
  },
});
