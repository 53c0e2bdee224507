import './test/support/testPorts.ts';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,functions,scripts,bench}/**/*.test.ts'],
          setupFiles: ['test/support/propertyTests.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{functions,rules}/**/*.test.ts'],
          setupFiles: ['test/support/propertyTests.ts', 'test/support/isolatedProject.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
