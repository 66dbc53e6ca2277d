import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { memoize } from 'es-toolkit';
import type { Level } from '../../../../common/levels';
import { readSketch } from '../format/readSketch';

const SKETCHBOOK_PATH = join(import.meta.dirname, '../../../sketchbook');

/**
 * The sketches in one folder of `server/sketchbook`, each read when first opened. A file's name
 * is an id and any suffixes, without the extension: `cat`, `cat.run` or `cat.run.toddler`.
 */
export function openSketchFolder(folder: string) {
  const root = join(SKETCHBOOK_PATH, folder);
  const entries = readdirSync(root, { recursive: true, encoding: 'utf8' }).sort();
  const paths = new Map(
    entries
      .filter(path => path.endsWith('.svg'))
      .map(path => [basename(path, '.svg'), join(root, path)]),
  );
  const files = [...paths.keys()];

  function getPath(file: string) {
    const path = paths.get(file);
    if (!path) throw new Error(`The sketchbook has no ${folder}/${file}.svg`);
    return path;
  }

  /** The full drawing, or for a toddler its simpler twin if it has one. */
  function pickFile(file: string, level?: Level) {
    const twin = `${file}.toddler`;
    return level === 'toddler' && paths.has(twin) ? twin : file;
  }

  const readOnce = memoize((file: string) => {
    const svg = readFileSync(getPath(file), 'utf8');
    try {
      return readSketch(svg);
    } catch (cause) {
      throw new Error(`${folder}/${file}.svg is not in the sketchbook's format`, { cause });
    }
  });

  return {
    files,
    ids: files.filter(file => !file.includes('.')),
    has: (file: string) => paths.has(file),
    getPath,
    getGroup: (file: string) => basename(dirname(getPath(file))),
    pickFile,
    open: (file: string, level?: Level) => readOnce(pickFile(file, level)),
  };
}
