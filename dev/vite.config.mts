import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their react-native-web variants under these extensions.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].map(type => platform + type),
);

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

// Without this Babel plugin, the sheets' animated reactions track no shared values.
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /@gorhom\/bottom-sheet\/.*\.js$/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    rolldownOptions: { input: ['index.html', 'phone.html'], moduleTypes },
  },
});
