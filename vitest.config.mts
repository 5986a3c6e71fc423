import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { reactNativeWeb } from './src/testing/reactNativeWeb.mts';

const { inlined, ...forComponents } = reactNativeWeb;

export default defineConfig({
  test: {
    coverage: {
      include: ['{app,src,contract/src,server/src,admin/src}/**/*.{ts,tsx}'],
      exclude: ['**/testing/**', '**/*.d.ts'],
    },
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
        test: { name: 'logic', include: ['{src,contract,scripts,plugins,modules}/**/*.test.ts'], testTimeout: 60_000 },
      },
      {
        ...forComponents,
        test: {
          name: 'components',
          include: ['src/**/*.test.tsx'],
          environment: 'jsdom',
          setupFiles: ['src/testing/setUpDom.ts'],
          server: { deps: { inline: inlined } },
          testTimeout: 60_000,
        },
      },
      'server/vitest.config.ts',
      'admin/vite.config.ts',
    ],
  },
});
