import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/createTemplateDatabase.ts',
    projects: [
      { name: 'server', include: ['test/**/*.test.ts'], exclude: ['test/interop/**'] },
      { name: 'interop', include: ['test/interop/**/*.test.ts'] },
    ].map((project) => ({
      test: {
        ...project,
        setupFiles: 'test/support/seedProperties.ts',
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 20_000 } },
      },
    })),
  },
});
