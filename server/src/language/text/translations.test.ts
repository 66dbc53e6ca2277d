import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, type Language } from '../../../../common/languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;
/** Lists of what people say are written for each language, not translated. */
const WORD_LIST = /^grammar\.|\.words(\.|$)|\.(near|dual|soundsLike)$/;

const OPTIONAL = /\.(near|dual|soundsLike|asHost)$|\.ofAnimal\./;

const read = (path: string) => readFileSync(path, 'utf8');

function flatten(value: unknown, key: string): [string, string][] {
  if (typeof value !== 'object' || value === null) return [[key, String(value)]];
  return Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));
}

/** All that the backend, the app and the iOS permission prompts say in a language. */
function readTexts(language: Language) {
  const prompts = read(`ios/Linnet/${language}.lproj/InfoPlist.strings`).matchAll(
    /^"?(\w+)"? = "(.+)";$/gm,
  );
  return new Map([
    ...readdirSync('server/text/en').flatMap(file =>
      flatten(JSON.parse(read(`server/text/${language}/${file}`)), file.replace('.json', '')),
    ),
    ...flatten(JSON.parse(read(`i18n/${language}/app.json`)), 'app'),
    ...[...prompts].map(([, key, text]): [string, string] => [`ios.${key}`, text]),
  ]);
}

const english = readTexts('en');
const getEnglish = (key: string) => english.get(key.replace(PLURAL, '_other')) ?? '';
const listSlots = (text: string) => (text.match(/{{.*?}}/g) ?? []).sort().join();
const listKeys = (texts: Map<string, string>) =>
  new Set([...texts.keys()].filter(key => !OPTIONAL.test(key)).map(key => key.replace(PLURAL, '')));

describe.each(LANGUAGES)('in [%s]', language => {
  const sentences = () => [...readTexts(language)].filter(([key]) => !WORD_LIST.test(key));

  test('has the keys that English has', () => {
    const [ours, theirs] = [listKeys(readTexts(language)), listKeys(english)];
    const missing = [...theirs].filter(key => !ours.has(key));
    const extra = [...ours].filter(key => !theirs.has(key));
    expect({ missing, extra }).toEqual({ missing: [], extra: [] });
  });

  test('keeps every placeholder', () => {
    // Arabic says "two steps" in one word, with no number.
    const maySkipCount = (key: string) => language === 'ar' && /_(zero|one|two)$/.test(key);
    const wrong = sentences().filter(
      ([key, text]) =>
        !OPTIONAL.test(key) && !maySkipCount(key) && listSlots(text) !== listSlots(getEnglish(key)),
    );
    expect(wrong).toEqual([]);
  });

  test('has each plural form of the language', () => {
    const texts = readTexts(language);
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = [...english.keys()]
      .filter(key => key.endsWith('_other'))
      .flatMap(key => forms.map(form => key.replace(PLURAL, `_${form}`)));
    expect(needed.filter(key => !texts.has(key))).toEqual([]);
  });

  test('leaves nothing empty or in English', () => {
    const isEnglish = ([key, text]: [string, string]) =>
      language !== 'en' &&
      text === english.get(key) &&
      /[a-z]+ [a-z]+ [a-z]+/i.test(text.replace(/{{.*?}}/g, ''));
    expect(sentences().filter(entry => entry[1].trim() === '' || isEnglish(entry))).toEqual([]);
  });
});
