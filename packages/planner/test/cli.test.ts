import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { answerQuery } from '../cli/answerQuery';
import { parseQuery } from '../cli/parseQuery';
import { readTimetableFile } from '../cli/timetableFile';
import { createTimetable } from '../src';
import { buildQuery, buildSnapshot, buildTrain, DEFAULT_DATE } from '../testing';

const QUERY = { fromId: 'A', toId: 'B', date: DEFAULT_DATE, time: '08:00' };
const snapshot = buildSnapshot([buildTrain('0625', { A: '08:00', B: '08:30' })]);
const snapshotJson = JSON.stringify({ formatVersion: 1, ...snapshot });
const directory = mkdtempSync(join(tmpdir(), 'twinrail-planner-'));

afterAll(() => {
  rmSync(directory, { recursive: true });
});

function writeTimetableFile(content: string) {
  const path = join(directory, 'timetable.json');
  writeFileSync(path, content);
  return path;
}

describe('parseQuery', () => {
  it('defaults the optional fields', () => {
    expect(parseQuery(JSON.stringify(QUERY))).toEqual(buildQuery());
  });

  it('reads the time mode and the options', () => {
    const options = { timeMode: 'arrival', icCardOnly: true, extraTransferMinutes: 10 };

    expect(parseQuery(JSON.stringify({ ...QUERY, ...options }))).toMatchObject(options);
  });

  it.each([
    ['date', '2027-02-30'],
    ['time', '24:00'],
    ['time', '08:00:00'],
    ['modes', []],
    ['extraTransferMinutes', -5],
    ['iccardOnly', true],
  ])('names %s when it is %j', (field, value) => {
    expect(() => parseQuery(JSON.stringify({ ...QUERY, [field]: value }))).toThrow(field);
  });
});

describe('answerQuery', () => {
  it('formats a route with ISO instants', () => {
    expect(answerQuery(createTimetable(snapshot), JSON.stringify(QUERY))).toHaveProperty('routes', [
      {
        totalMinutes: 30,
        waitMinutes: 0,
        totalFareNtd: 100,
        legs: [
          {
            operator: 'TRA',
            trainNumber: '0625',
            boardId: 'A',
            alightId: 'B',
            depAt: '2027-01-08T08:00:00+08:00',
            arrAt: '2027-01-08T08:30:00+08:00',
            fareNtd: 100,
          },
        ],
      },
    ]);
  });
});

describe('readTimetableFile', () => {
  it('accepts a byte-order mark', () => {
    expect(readTimetableFile(writeTimetableFile(`\uFEFF${snapshotJson}`))).toMatchObject(snapshot);
  });

  it('names a missing file', () => {
    expect(() => readTimetableFile(join(directory, 'absent.json'))).toThrow(/absent\.json: ENOENT/);
  });

  it.each([
    ['a truncated file', snapshotJson.slice(0, 100), /timetable\.json: .*JSON/],
    ['a newer format', JSON.stringify({ formatVersion: 2, ...snapshot }), /formatVersion/],
    ['an invalid field', snapshotJson.replace('"0625"', '625'), /trains\.0\.number/],
  ])('names the cause for %s', (_, content, expected) => {
    expect(() => readTimetableFile(writeTimetableFile(content))).toThrow(expected);
  });
});

describe('npm run search:routes', () => {
  function runSearchCommand(lines: string[]) {
    const fileArguments = ['--timetable-file', writeTimetableFile(snapshotJson)];
    const { status, stdout, stderr } = spawnSync(
      'npm',
      ['run', '--silent', 'search:routes', '--', ...fileArguments],
      {
        cwd: new URL('../../..', import.meta.url),
        input: lines.join('\r\n'),
        encoding: 'utf8',
      },
    );
    const outputKeys = stdout
      .trim()
      .split('\n')
      .map((line) => Object.keys(JSON.parse(line) as object));
    return { status, stderr, outputKeys };
  }

  it('prints one line per query and skips blank lines', () => {
    expect(runSearchCommand(['', JSON.stringify(QUERY), ''])).toMatchObject({
      status: 0,
      outputKeys: [['elapsedMs', 'routes']],
    });
  });

  it('reports an invalid line and answers the rest', () => {
    const result = runSearchCommand(['not JSON', JSON.stringify(QUERY)]);

    expect(result).toMatchObject({ status: 1, outputKeys: [['error'], ['elapsedMs', 'routes']] });
    expect(result.stderr).toContain('line 1: ');
  });
});
