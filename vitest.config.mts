import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const alias = { '@': fileURLToPath(new URL('./src', import.meta.url)) };

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias },
        test: {
          name: 'logic',
          include: ['{src,contract,scripts,plugins,modules}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
