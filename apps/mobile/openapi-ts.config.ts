import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.yaml',
  output: 'src/api/generated',
  parser: {
    filters: { operations: { include: ['GET /timetable', 'GET /live', 'GET /delays'] } },
  },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});
