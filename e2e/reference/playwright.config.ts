import { defineConfig } from '@playwright/test';

import { createConfig, getDevelopmentDatabaseUrl } from '../support/createConfig';

// Run `import_timetable` on the recorded feed first. The server keeps an imported timetable.
export default defineConfig(createConfig(getDevelopmentDatabaseUrl()));
