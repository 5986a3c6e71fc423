import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: { proxy: { '/moderation': `http://127.0.0.1:${process.env.PORT ?? 4000}` } },
  test: { name: 'console', environment: 'jsdom', setupFiles: ['src/testing/setUp.ts'], testTimeout: 30_000 },
});
