import { createInterface } from 'node:readline';

import { createTimetable } from '../src';
import { answerQuery } from './answerQuery';
import { runCommand } from './runCommand';
import { getTimetableFileArgument, readTimetableFile } from './timetableFile';

await runCommand(async () => {
  const timetable = createTimetable(readTimetableFile(getTimetableFileArgument()));

  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() === '') continue;

    const answer = answerQuery(timetable, line);
    console.log(JSON.stringify(answer));
    if ('error' in answer) {
      console.error(`line ${lineNumber}: ${answer.error}`);
      process.exitCode = 1;
    }
  }
});
