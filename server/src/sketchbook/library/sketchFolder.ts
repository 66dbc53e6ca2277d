import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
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
  const opened = new Map<string, ReturnType<typeof readSketch>>();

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
      const path = getFilePath(hasSimpler ? id + TODDLER_SUFFIX : id);
      const sketch = opened.get(path) ?? readSketch(readFileSync(join(root, path), 'utf8'));
      opened.set(path, sketch);
      return sketch;
    },
  };
}
