import {
  getStation,
  OPERATORS,
  type Line,
  type Operator,
  type Station,
  type Timetable,
} from '@twinrail/planner';
import { uniq } from 'es-toolkit/array';

import { normalizeName, toPhoneticKey } from './normalizeName';
import { getStationIndex, type StationEntry } from './stationIndex';

/** Matches a half-typed "station" too, so that the list does not empty on the way. */
const STATION_SUFFIX =
  /(火?车?站|火?车|(main|train|railway|rail)?(stn|st(a(t(i(on?)?)?)?)?)|main)$/;

const OPERATOR_WORDS: Record<Operator, RegExp> = {
  HSR: /高铁|^t?hsr|t?hsr$|highspeed(rail)?/,
  TRA: /台铁|^tra|tra$/,
};

export interface LineSection {
  line: Line;
  stations: Station[];
}

function matchByName(entries: StationEntry[], term: string): StationEntry[] {
  const exactMatches = entries.filter(
    ({ station, names }) => names.includes(term) || station.code === term.padStart(4, '0'),
  );
  return [
    ...exactMatches,
    ...entries.filter(({ station, names }) =>
      [...names, station.code].some((name) => name.startsWith(term)),
    ),
    ...entries.filter(({ names }) => names.some((name) => name.includes(term))),
  ];
}

function matchBySound(entries: StationEntry[], term: string): StationEntry[] {
  const key = toPhoneticKey(term);
  return [
    ...entries.filter(({ phoneticKey }) => phoneticKey === key),
    ...entries.filter(({ phoneticKey }) => phoneticKey.startsWith(key)),
  ];
}

/** Stations that serve the named place under another name: Xinwuri for Taichung, Zuoying for Kaohsiung. */
function matchByPlace(entries: StationEntry[], term: string): StationEntry[] {
  const namedEntries = entries.filter(({ names }) => names.includes(term));
  const hasHighSpeedStation = namedEntries.some(({ station }) => station.operator === 'HSR');
  return entries.filter(
    ({ station, cityNames }) =>
      namedEntries.some(({ pairedStationId }) => pairedStationId === station.id) ||
      (station.operator === 'HSR' &&
        !hasHighSpeedStation &&
        cityNames.some((city) => city.startsWith(term))),
  );
}

/** Best match first. */
function matchEntries(timetable: Timetable, normalizedText: string): StationEntry[] {
  const phrase = normalizedText.replace(STATION_SUFFIX, '') || normalizedText;
  const operator = OPERATORS.find((candidate) => OPERATOR_WORDS[candidate].test(phrase));
  const term = operator ? phrase.replace(OPERATOR_WORDS[operator], '') : phrase;
  const entries = getStationIndex(timetable).filter(
    ({ station }) => !operator || station.operator === operator,
  );

  const nameMatches = matchByName(entries, term);
  return uniq([
    ...(nameMatches.length > 0 ? nameMatches : matchBySound(entries, term)),
    ...matchByPlace(entries, term),
  ]);
}

/** Groups the matches by line, the best match first. Blank text lists every line in order. */
export function searchStations(timetable: Timetable, text: string): LineSection[] {
  const normalizedText = normalizeName(text);
  if (normalizedText === '') {
    return timetable.snapshot.lines.map((line) => ({
      line,
      stations: line.stationIds.map((id) => getStation(timetable, id)),
    }));
  }

  const matches = matchEntries(timetable, normalizedText);
  return uniq(matches.map(({ line }) => line)).map((line) => ({
    line,
    stations: matches.filter((match) => match.line === line).map(({ station }) => station),
  }));
}
