/** Reads values back from the app's English text. Times are minutes after midnight. */

export interface RouteCardValues {
  departure: number;
  arrival: number;
  totalMinutes: number;
  waitMinutes: number;
  transferCount: number;
  fareNtd: number;
  trains: string[];
}

export interface LegValues {
  boardStation: string;
  alightStation: string;
  departure: number;
  arrival: number;
  fareNtd: number;
}

function extractGroup(text: string, pattern: RegExp): string {
  const group = pattern.exec(text)?.[1];
  if (group === undefined) {
    throw new Error(`text ${JSON.stringify(text)} does not match ${pattern}`);
  }
  return group;
}

/** Returns 0 when `pattern` does not match, since the app leaves out a count of zero. */
function extractCount(text: string, pattern: RegExp): number {
  return Number(pattern.exec(text)?.[1] ?? 0);
}

/** Parses the first HH:MM in `text`. */
export function parseTime(text: string): number {
  return Number(extractGroup(text, /(\d\d):\d\d/)) * 60 + Number(extractGroup(text, /\d\d:(\d\d)/));
}

export function parseRouteCard(text: string): RouteCardValues {
  const duration = extractGroup(text, /^(\d+ h|\d+ min|\d+ h \d+ min)$/m);
  return {
    departure: parseTime(text),
    arrival: parseTime(extractGroup(text, /\n(\d\d:\d\d)/)),
    totalMinutes: extractCount(duration, /(\d+) h/) * 60 + extractCount(duration, /(\d+) min/),
    waitMinutes: extractCount(text, /wait (\d+) min/),
    transferCount: extractCount(text, /(\d) transfer/),
    fareNtd: Number(extractGroup(text, /NT\$([\d,]+)/).replace(',', '')),
    trains: text.match(/^(TRA|HSR) .+$/gm) ?? [],
  };
}

export function parseLegLabel(label: string): LegValues {
  return {
    boardStation: extractGroup(label, /, from (.+?) at /),
    alightStation: extractGroup(label, /, to ([^,]+?) at /),
    departure: parseTime(extractGroup(label, /, from .+? at (.+)/)),
    arrival: parseTime(extractGroup(label, /, to [^,]+? at (.+)/)),
    fareNtd: Number(extractGroup(label, /(\d+) New Taiwan dollars/)),
  };
}
