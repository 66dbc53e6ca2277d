import { readFileSync } from 'node:fs';
import { memoize } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import type { Language } from '../../../../common/languages';
import type { TextFiles, TextKey } from './TextKey';

type Slots = Record<string, string | number>;

const readTextFile = memoize((path: string) =>
  JSON.parse(readFileSync(new URL(`../../../text/${path}.json`, import.meta.url), 'utf8')),
);

/** One file of `server/text/<language>/`, read on first use. */
export function loadTexts<File extends keyof TextFiles>(
  language: Language,
  file: File,
): TextFiles[File] {
  return readTextFile(`${language}/${file}`);
}

export const fillSlots = (sentence: string, slots: Slots) =>
  sentence.replace(/{{(\w+)}}/g, (_, name: string) => String(lookUp(slots, name)));

/** The sentence at a key that is written in the code, with its `{{slots}}` filled. */
export function translate(language: Language, key: TextKey, slots: Slots = {}): string {
  const [file, path] = key.split(':');
  return fillSlots(get(readTextFile(`${language}/${file}`), path), slots);
}

/** A table's entry for an id that comes from data, such as a drawing's file. It throws on a wrong id. */
export function lookUp<Entry>(table: Record<string, Entry>, id: string): Entry {
  if (!Object.hasOwn(table, id)) throw new Error(`No text has the id ${id}`);
  return table[id];
}

export const translateStep = (language: Language, id: string) =>
  lookUp(loadTexts(language, 'steps'), id);
