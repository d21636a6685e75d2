import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { projects: ['core', 'atlas', 'planner', 'assistant', 'server', 'dev'] },
});
