import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { transformWithOxc, type Plugin } from 'vite';

const standIn = (file) => fileURLToPath(new URL(`./standIns/${file}`, import.meta.url));

const NEEDS_METRO = /expo\/src\/(Expo\.fx|async-require\/setup)/;
const SHIPS_JSX = /node_modules\/(@expo\/vector-icons|react-native-(?!web\/)[^/]+)\/.*\.js$/;

/** Does for Vitest what Metro and its Babel preset do for the web build. */
function metroLikeTransforms(): Plugin {
  return {
    name: 'metro-like-transforms',
    enforce: 'pre',
    async transform(code, id) {
      if (NEEDS_METRO.test(id)) return 'export {};';
      if (/use(AnimatedStyle|DerivedValue)\(/.test(code) && !id.includes('react-native-reanimated/')) {
        const options = { filename: id, babelrc: false, configFile: false, plugins: ['react-native-worklets/plugin'] };
        code = (await transformAsync(code, { ...options, parserOpts: { plugins: ['jsx', 'typescript'] } })).code;
      }
      if (!SHIPS_JSX.test(id)) return { code, map: null };
      return (await transformWithOxc(code, id, { lang: 'jsx' })).code;
    },
  };
}

export const reactNativeWeb = {
  plugins: [metroLikeTransforms()],
  define: { __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
  resolve: {
    alias: [
      { find: /^@\//, replacement: fileURLToPath(new URL('../', import.meta.url)) },
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^expo-router$/, replacement: standIn('router.ts') },
      { find: /^@shopify\/flash-list$/, replacement: standIn('flashList.ts') },
      { find: /^fontfaceobserver$/, replacement: standIn('fontFaceObserver.ts') },
      { find: /^.*\/webUtils(\.web)?(\.js)?$/, replacement: standIn('reanimatedWebUtils.ts') },
    ],
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    mainFields: ['browser', 'module', 'main'],
  },
  inlined: [/node_modules\/(expo|@expo|react-native-(?!web\/))/],
};
