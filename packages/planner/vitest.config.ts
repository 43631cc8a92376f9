import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Property tests and spawned commands can pass the 5 s default on a loaded CI machine.
    testTimeout: 60_000,
  },
});
