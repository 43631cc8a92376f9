import { defineConfig } from '@playwright/test';

import { createConfig, getSampleDatabaseUrl } from './support/createConfig';

export default defineConfig(createConfig(getSampleDatabaseUrl()), { testDir: 'tests' });
