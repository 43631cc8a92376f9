import { getStation, type Line, type Station, type Timetable } from '@twinrail/planner';
import { uniq } from 'es-toolkit/array/uniq';

import { toPhoneticKey } from './normalizeName';
import { listStems, parseSearchText, type StationQuery } from './parseSearchText';
import { getStationIndex, type StationEntry } from './stationIndex';

const CODE_LENGTH = 4;

export interface LineSection {
  line: Line;
  stations: Station[];
}

/** The stations named `term`, or else those whose name has `term` as another romanisation. */
function matchWholeName(entries: StationEntry[], term: string): StationEntry[] {
  const exactMatches = entries.filter(({ names }) => names.includes(term));
  if (exactMatches.length > 0) return exactMatches;

  const key = toPhoneticKey(term);
  return entries.filter(({ phoneticKey }) => phoneticKey === key);
}

/** A short phonetic key fits dozens of names, so it applies only when the spelling fits none. */
function matchPartialName(entries: StationEntry[], term: string): StationEntry[] {
  const spellingMatches = [
    ...entries.filter(({ names }) => names.some((name) => name.startsWith(term))),
    ...entries.filter(({ names }) => names.some((name) => name.includes(term))),
  ];
  if (spellingMatches.length > 0) return spellingMatches;

  const key = toPhoneticKey(term);
  return entries.filter(({ phoneticKey }) => phoneticKey.startsWith(key));
}

function matchCode(entries: StationEntry[], term: string): StationEntry[] {
  const code = term.padStart(CODE_LENGTH, '0');
  return [
    ...entries.filter(({ station }) => station.code === code),
    ...entries.filter(({ station }) => station.code.startsWith(term)),
  ];
}

/** Stations that serve the named city under another name: Xinwuri for Taichung, Zuoying for Kaohsiung. */
function matchCity(
  entries: StationEntry[],
  term: string,
  namedEntries: StationEntry[],
): StationEntry[] {
  const pairedEntries = entries.filter(({ station }) =>
    namedEntries.some(({ pairedStationId }) => pairedStationId === station.id),
  );
  if (namedEntries.some(({ station }) => station.operator === 'HSR')) return pairedEntries;

  const prefixes = [term, ...namedEntries.flatMap(({ names }) => names)];
  const highSpeedEntries = entries.filter(
    ({ station, cityNames }) =>
      station.operator === 'HSR' &&
      cityNames.some((city) => prefixes.some((prefix) => city.startsWith(prefix))),
  );
  return [...pairedEntries, ...highSpeedEntries];
}

function matchName(entries: StationEntry[], term: string): StationEntry[] {
  const namedEntries = matchWholeName(entries, term);
  return [
    ...namedEntries,
    ...matchPartialName(entries, term),
    ...matchCity(entries, term, namedEntries),
  ];
}

/** Best match first. */
function matchEntries(timetable: Timetable, { term, operator }: StationQuery): StationEntry[] {
  const entries = getStationIndex(timetable).filter(
    ({ station }) => !operator || station.operator === operator,
  );
  const matches = /^\d+$/.test(term) ? matchCode(entries, term) : matchName(entries, term);
  if (matches.length > 0) return matches;

  const name = listStems(term).find((stem) => matchWholeName(entries, stem).length > 0);
  return name === undefined ? [] : matchName(entries, name);
}

/** Groups the matches by line, the best match first. Text with no name lists the lines in order. */
export function searchStations(timetable: Timetable, text: string): LineSection[] {
  const query = parseSearchText(text);
  if (query.term === '') {
    return timetable.snapshot.lines
      .filter(({ operator }) => !query.operator || operator === query.operator)
      .map((line) => ({ line, stations: line.stationIds.map((id) => getStation(timetable, id)) }));
  }

  const matches = uniq(matchEntries(timetable, query));
  return uniq(matches.map(({ line }) => line)).map((line) => ({
    line,
    stations: matches.filter((match) => match.line === line).map(({ station }) => station),
  }));
}
