import { OPERATORS, type Operator } from '@twinrail/planner';
import { range } from 'es-toolkit/math/range';

import { normalizeName } from './normalizeName';

const STATION_WORDS = /station|stn|main|railway|train|火?车?站/g;

const OPERATOR_WORDS: Record<Operator, RegExp> = {
  HSR: /高铁|t?hsr|highspeed(rail)?/,
  TRA: /台铁|^tra|tra(?=s|$)/,
};

/** The words above that can follow a name, spelled out. */
const TRAILING_WORDS = 'station main railway train thsr hsr highspeed 火车站 车站 高铁 台铁'.split(
  ' ',
);

/** Letters after a Chinese character are a Pinyin composition that is not yet converted. */
const PINYIN_COMPOSITION = /([\u3400-\u9fff])[a-z]+$/;

export interface StationQuery {
  /** The normalised name or code, without station and operator words. */
  term: string;
  operator: Operator | undefined;
}

export function parseSearchText(text: string): StationQuery {
  const phrase = normalizeName(text).replace(STATION_WORDS, '');
  const operator = OPERATORS.find((candidate) => OPERATOR_WORDS[candidate].test(phrase));
  const term = operator ? phrase.replace(OPERATOR_WORDS[operator], '') : phrase;
  return { term: term.replace(PINYIN_COMPOSITION, '$1'), operator };
}

/** What remains of `term` if it ends in a half-typed word: "taipei" of "taipeista". */
export function listStems(term: string): string[] {
  return range(1, term.length)
    .filter((index) => TRAILING_WORDS.some((word) => word.startsWith(term.slice(index))))
    .map((index) => term.slice(0, index));
}
