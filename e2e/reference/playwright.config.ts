import { defineConfig } from '@playwright/test';

import { createConfig } from '../support/createConfig';

// No default: a server on a frozen clock would republish the development database's timetable.
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  throw new Error('DATABASE_URL must name a database into which the recorded feed was imported.');
}

export default defineConfig(createConfig(databaseUrl));
