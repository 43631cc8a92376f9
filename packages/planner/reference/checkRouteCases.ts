import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import type { Answer, RouteOutput } from '../cli/answerQuery';
import { parseJson } from '../cli/parseJson';
import { runCommand } from '../cli/runCommand';
import { getTimetableFileArgument, resolveCallerPath } from '../cli/timetableFile';

const CASES_FILE_NAME = 'route-cases.jsonl';
const REPOSITORY_ROOT = new URL('../../..', import.meta.url);

const routeCaseSchema = z.object({
  name: z.string(),
  query: z.looseObject({ date: z.string() }),
  /** Departure, arrival, transfer count and fare. */
  expectedRoutes: z.array(z.tuple([z.string(), z.string(), z.int(), z.int().nullable()])),
});
type RouteCase = z.infer<typeof routeCaseSchema>;

/** Sorted by date, so that the planner indexes each date once. */
function readRouteCases(casesFile: string): RouteCase[] {
  return readFileSync(casesFile, 'utf8')
    .trim()
    .split('\n')
    .map((line) => parseJson(line, routeCaseSchema))
    .sort((a, b) => a.query.date.localeCompare(b.query.date));
}

function runSearchCommand(timetableFile: string, routeCases: RouteCase[]): Answer[] {
  const commandArguments = ['run', '--silent', 'search:routes', '--', '--timetable-file'];
  const { error, status, stdout } = spawnSync('npm', [...commandArguments, timetableFile], {
    cwd: REPOSITORY_ROOT,
    input: routeCases.map(({ query }) => JSON.stringify(query)).join('\n'),
    stdio: ['pipe', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (!stdout) throw error ?? new Error(`search:routes exited with code ${status} and no output`);
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Answer);
}

function toCaseRoute({ legs, totalFareNtd }: RouteOutput): unknown[] {
  return [legs.at(0)?.depAt, legs.at(-1)?.arrAt, legs.length - 1, totalFareNtd];
}

await runCommand(() => {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  const casesFile = directory && join(resolveCallerPath(directory), CASES_FILE_NAME);
  if (!casesFile || !existsSync(casesFile)) {
    console.log(`Route cases skipped: REFERENCE_DATA_DIRECTORY has no ${CASES_FILE_NAME}`);
    return;
  }

  const routeCases = readRouteCases(casesFile);
  const answers = runSearchCommand(getTimetableFileArgument(), routeCases);
  let failedCount = 0;
  routeCases.forEach(({ name, expectedRoutes }, index) => {
    const answer = answers[index];
    const actual = answer && 'routes' in answer ? answer.routes.map(toCaseRoute) : answer;
    if (isDeepStrictEqual(actual, expectedRoutes)) return;
    failedCount++;
    console.log(`FAILED ${name}`);
    console.log(`  expected ${JSON.stringify(expectedRoutes)}`);
    console.log(`  actual   ${JSON.stringify(actual)}`);
  });

  console.log(`${routeCases.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
});
