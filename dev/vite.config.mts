import { defineConfig } from 'vite';

// Libraries ship their react-native-web variants under these extensions.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].map(type => platform + type),
);

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    rolldownOptions: { input: ['index.html', 'phone.html'], moduleTypes },
  },
});
