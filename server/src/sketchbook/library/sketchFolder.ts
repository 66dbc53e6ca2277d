import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Level } from '../../../../common/levels';
import { packShape, unpackShape } from '../format/packShape';
import { readSketch } from '../format/readSketch';

const SKETCHBOOK_PATH = join(import.meta.dirname, '../../../sketchbook');
const MOST_UNPACKED_FILES = 50;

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
      const sketch = readSketch(svg);
      return { ...sketch, shapes: sketch.shapes.map(packShape) };
    } catch (cause) {
      throw new Error(`${folder}/${file}.svg is not in the sketchbook's format`, { cause });
    }
  });

  const unpack = memoizeRecentFiles(file => {
    const packed = readOnce(file);
    return { ...packed, shapes: packed.shapes.map(unpackShape) };
  });

  return {
    files,
    ids: files.filter(file => !file.includes('.')),
    has: (file: string) => paths.has(file),
    getPath,
    getGroup: (file: string) => basename(dirname(getPath(file))),
    pickFile,
    preload: readOnce,
    open: (file: string, level?: Level) => unpack(pickFile(file, level)),
  };
}

export const memoizeRecentFiles = <Built extends object>(build: (file: string) => Built) =>
  memoize(build, { cache: new LRUCache<string, Built>({ max: MOST_UNPACKED_FILES }) });
