import * as z from 'zod';
import type { Level } from '../../../../common/levels';
import { wordList } from '../format/readSketch';
import { ANCHORS } from '../format/sketch';
import { openSketchFolder } from './sketchFolder';

// docs/scenes.md explains the attributes that are read here.

const SIDE_VIEW = '.side';

export const settings = openSketchFolder('settings');

export const accessories = openSketchFolder('accessories');

const settingAttributes = z
  .object({
    'data-usual-subject': z.string(),
    'data-floor': z.enum(['ground', 'water', 'seabed', 'none']),
    'data-loose': wordList,
    'data-footing': z.string().optional(),
    'data-accessories': wordList,
  })
  .transform(given => ({
    usualSubject: given['data-usual-subject'],
    floor: given['data-floor'],
    looseParts: given['data-loose'],
    footingStep: given['data-footing'],
    accessories: given['data-accessories'],
  }));

const accessoryAttributes = z
  .object({
    'data-layer': z.enum(['front', 'behind']).default('front'),
    'data-shortest': z.coerce.number().default(0),
    'data-longest': z.coerce.number().default(Infinity),
    'data-overhead': z.coerce.number().optional(),
    'data-lean': z.coerce.number().default(0),
  })
  .transform(given => ({
    layer: given['data-layer'],
    shortest: given['data-shortest'],
    longest: given['data-longest'],
    overhead: given['data-overhead'],
    mostLean: given['data-lean'],
  }));

export function loadSetting(id: string, level?: Level) {
  const { shapes, steps, anchors } = settings.open(id, level);
  const facts = settingAttributes.parse(settings.open(id).attributes);
  return { ...facts, shapes, steps, anchors };
}

export function loadAccessory(id: string, level?: Level, view: 'front' | 'side' = 'front') {
  const file = view === 'side' && accessories.has(id + SIDE_VIEW) ? id + SIDE_VIEW : id;
  const { shapes, steps, anchors } = accessories.open(file, level);
  const facts = accessoryAttributes.parse(accessories.open(file).attributes);
  const wornOn = ANCHORS.find(name => name in anchors);
  const grip = wornOn && anchors[wornOn];
  if (!grip) throw new Error(`The accessory ${file} has no anchor`);
  return { ...facts, shapes, steps, anchors, wornOn, grip };
}

export type Setting = ReturnType<typeof loadSetting>;
export type Accessory = ReturnType<typeof loadAccessory>;

/** What to draw for someone who names only a place. */
export const getUsualSubject = (setting: string) => loadSetting(setting).usualSubject;
