import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { uniq } from 'es-toolkit/array/uniq';
import { flattenObject } from 'es-toolkit/object/flattenObject';

import * as en from './en';
import * as zhHant from './zh-Hant';

const ENGLISH: Record<string, string> = flattenObject({ ...en });
const CHINESE: Record<string, string> = flattenObject({ ...zhHant });
const ENGLISH_KEYS = Object.keys(ENGLISH);

function listPlaceholders(text = '') {
  return uniq(text.match(/{{\w+}}/g) ?? []).sort();
}

function readAppSource() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
}

/** One pattern for each dotted string in the source. A template's `${…}` matches one segment. */
function listKeyPatterns() {
  const literals = readAppSource().match(/'\w+(\.\w+)+'|`\w+(\.(\w+|\${[^}]+}))+`/g);
  return uniq(literals).map(
    (literal) =>
      new RegExp(`^${literal.slice(1, -1).replace(/\${[^}]+}/g, '[^.]+')}(_one|_other)?$`),
  );
}

describe('translations', () => {
  it('have the same keys in both languages, except that Chinese has no singular', () => {
    const expectedKeys = ENGLISH_KEYS.filter((key) => !key.endsWith('_one'));

    expect(Object.keys(CHINESE).sort()).toEqual(expectedKeys.sort());
  });

  it('have both forms of each English plural', () => {
    const listStems = (suffix: string) =>
      ENGLISH_KEYS.filter((key) => key.endsWith(suffix)).map((key) => key.replace(suffix, ''));

    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  it('have the same placeholders in both languages', () => {
    const mismatchedKeys = Object.keys(CHINESE).filter(
      (key) => listPlaceholders(CHINESE[key]).join() !== listPlaceholders(ENGLISH[key]).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('have no key that the app does not use', () => {
    const patterns = listKeyPatterns();

    const unusedKeys = ENGLISH_KEYS.filter((key) => !patterns.some((pattern) => pattern.test(key)));

    expect(unusedKeys).toEqual([]);
  });
});
