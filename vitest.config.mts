import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@domain': resolve('domain'), '@server': resolve('server') } },
  test: {
    include: ['{domain,server,scripts}/**/*.test.ts'],
    globalSetup: 'server/__tests__/template-database.ts',
    env: { TZ: 'UTC' },
    // Each server opens a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
