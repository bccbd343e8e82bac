import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

// The .web extensions are for libraries. This project has no such files.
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
// react-native-css-interop publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Animated styles and gesture callbacks need the Worklets Babel plugin. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\.tsx?$/,
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

/** Motion's entry re-exports CommonJS, which loses its named exports in dependency optimization. */
const motionExportsPlugin = {
  name: 'motion-exports',
  transform: {
    filter: { id: /@legendapp\/motion\/index\.js$/ },
    handler: (source) => source.replace('commonjs', 'module'),
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: resolvePath('.'),
    define,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: { postcss: { plugins: [tailwindcss()] } },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: resolvePath('../src') },
      ],
    },
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        plugins: [motionExportsPlugin],
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: { outDir: '../build/web', emptyOutDir: true, rolldownOptions: { moduleTypes } },
  };
});
