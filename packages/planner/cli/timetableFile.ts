import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Snapshot } from '../src';
import { parseJson } from './parseJson';
import { getErrorMessage } from './runCommand';
import { snapshotSchema } from './snapshotSchema';

/** npm runs a script in its package's directory and keeps the caller's in `INIT_CWD`. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function getTimetableFileArgument(): string {
  const { values } = parseArgs({ options: { 'timetable-file': { type: 'string' } } });
  const path = values['timetable-file'];
  if (!path) {
    throw new Error('--timetable-file FILE is required; manage.py export_timetable writes one');
  }
  return resolveCallerPath(path);
}

export function readTimetableFile(path: string): Snapshot {
  try {
    return parseJson(readFileSync(path, 'utf8'), snapshotSchema);
  } catch (cause) {
    throw new Error(`cannot load timetable file ${path}: ${getErrorMessage(cause)}`, { cause });
  }
}
