import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { memoize } from 'es-toolkit';
import type { Level } from '../../../../common/levels';
import { readSketch } from '../format/readSketch';

const TODDLER_SUFFIX = '.toddler';

/** The sketches in one folder of `server/sketchbook`. Each is read when first opened. */
export function openSketchFolder(folder: string) {
  const root = join(import.meta.dirname, '../../../sketchbook', folder);
  const files = readdirSync(root, { recursive: true, encoding: 'utf8' }).sort();
  const paths = new Map(
    files.filter(file => file.endsWith('.svg')).map(file => [basename(file, '.svg'), file]),
  );
  const readOnce = memoize((path: string) => readSketch(readFileSync(join(root, path), 'utf8')));

  function getFilePath(name: string) {
    const path = paths.get(name);
    if (!path) throw new Error(`The sketchbook has no ${folder}/${name}.svg`);
    return path;
  }

  return {
    ids: [...paths.keys()].filter(name => !name.endsWith(TODDLER_SUFFIX)),
    getGroup: (id: string) => dirname(getFilePath(id)),
    /** The full drawing, or for a toddler its simpler twin if it has one. */
    open(id: string, level?: Level) {
      const hasSimpler = level === 'toddler' && paths.has(id + TODDLER_SUFFIX);
      return readOnce(getFilePath(hasSimpler ? id + TODDLER_SUFFIX : id));
    },
  };
}
